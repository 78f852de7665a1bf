import { getSearchKey } from '../../../domain/names';
import type { IconName } from '../../../ui/Icon';

/** The label is the icon's accessible name, and what the search matches besides the group title. */
export type IconGroup = { title: string; icons: [name: IconName, label: string][] };

// prettier-ignore
const ICON_GROUPS: IconGroup[] = [
  { title: 'Exercise', icons: [
    ['run', 'Run'], ['walk', 'Walk'], ['bike', 'Bike'], ['swim', 'Swim'], ['dumbbell', 'Gym weights'], ['arm-flex', 'Strength'],
    ['yoga', 'Yoga stretch'], ['jump-rope', 'Jump rope'], ['hiking', 'Hike'], ['basketball', 'Basketball'], ['soccer', 'Soccer'], ['tennis', 'Tennis'],
  ] },
  { title: 'Study and work', icons: [
    ['book-open-page-variant', 'Read a book'], ['school', 'School'], ['translate', 'Language'], ['pencil', 'Write'], ['notebook', 'Journal notes'], ['cards', 'Flashcards'],
    ['calculator-variant', 'Math'], ['flask', 'Science'], ['laptop', 'Computer'], ['code-tags', 'Code'], ['briefcase', 'Job'], ['email', 'Email'],
    ['clipboard-check', 'Plan'], ['lightbulb-on', 'Ideas'], ['presentation', 'Presentation'], ['file-document', 'Paperwork'], ['brain', 'Think'], ['podcast', 'Podcast'],
  ] },
  { title: 'Home', icons: [
    ['broom', 'Clean and tidy'], ['vacuum', 'Vacuum'], ['washing-machine', 'Laundry'], ['silverware-fork-knife', 'Dishes'], ['chef-hat', 'Cook'], ['cupcake', 'Bake'],
    ['cart', 'Shopping'], ['sprout', 'Plants'], ['flower', 'Garden'], ['hammer-wrench', 'Repairs'], ['trash-can', 'Trash'], ['piggy-bank', 'Money and budget'],
    ['car', 'Car'], ['dog', 'Dog'], ['cat', 'Cat'], ['hanger', 'Clothes'], ['package-variant', 'Declutter'], ['home', 'House'],
  ] },
  { title: 'Hobbies', icons: [
    ['guitar-acoustic', 'Guitar'], ['piano', 'Piano'], ['music', 'Music'], ['microphone-variant', 'Sing'], ['palette', 'Paint'], ['draw', 'Draw and sketch'],
    ['camera', 'Photos'], ['movie-open', 'Movie'], ['gamepad-variant', 'Games'], ['puzzle', 'Puzzle'], ['chess-knight', 'Chess'], ['content-cut', 'Crafts'],
  ] },
  { title: 'Self-care', icons: [
    ['meditation', 'Meditate'], ['heart', 'Heart'], ['sleep', 'Nap'], ['shower', 'Shower'], ['cup-water', 'Drink water'], ['food-apple', 'Eat well'],
    ['coffee', 'Coffee break'], ['pill', 'Medicine'], ['spa', 'Relax'], ['weather-sunset-up', 'Morning'], ['weather-night', 'Evening'], ['pine-tree', 'Outdoors'],
  ] },
  { title: 'People and more', icons: [
    ['star', 'Star'], ['phone', 'Call'], ['account-group', 'Friends'], ['human-male-child', 'Family'], ['chat', 'Message'], ['gift', 'Gift'],
    ['hand-heart', 'Volunteer'], ['hands-pray', 'Pray'], ['airplane', 'Travel'], ['party-popper', 'Party'], ['rocket-launch', 'Project'], ['target', 'Goal'],
  ] },
];

export function searchIcons(query: string): IconGroup[] {
  const queryKey = getSearchKey(query);
  return ICON_GROUPS.map(({ title, icons }) => ({
    title,
    icons: icons.filter(([, label]) => getSearchKey(`${label} ${title}`).includes(queryKey)),
  })).filter((group) => group.icons.length > 0);
}
