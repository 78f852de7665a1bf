import { type ReactNode, useState } from 'react';
import { ColorPicker } from './ColorPicker';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { NameSheet } from '../../components/NameSheet';
import { removeById } from '../../domain/collections';
import { formatActivityCount } from '../../domain/format/quantities';
import { createUniqueNameSchema, sortByName } from '../../domain/names';
import { getLeastUsedColor } from '../../domain/palette';
import type { Category, Tag } from '../../domain/schema/activity';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { IconButton } from '../../ui/controls/IconButton';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/rows/ListRow';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { TILE_COLORS } from '../../ui/theme/colors';

export function CategoriesAndTagsScreen(): ReactNode {
  return (
    <AppScreen header={<ScreenHeader title="Categories and tags" leading={<BackButton />} />}>
      <CategorySection />
      <TagSection />
    </AppScreen>
  );
}

function CategorySection(): ReactNode {
  const actions = useActions();
  const activities = useDocumentField('activities');
  const categories = useDocumentField('categories');
  // A category without an id is a new one.
  const [draft, setDraft] = useState<(Omit<Category, 'id'> & { id?: string }) | null>(null);

  return (
    <>
      <SectionHeader title="Categories" />
      {sortByName(categories).map((category) => (
        <LabelRow
          key={category.id}
          name={category.name}
          tile={<IconTile icon="folder" color={category.color} />}
          activityCount={activities.filter((activity) => activity.categoryId === category.id).length}
          onEdit={() => setDraft(category)}
          onDelete={() => actions.deleteCategory(category.id)}
        />
      ))}
      <AddRow
        title="New category"
        hint={categories.length === 0 ? 'Groups your activities and your stats' : undefined}
        onPress={() => setDraft({ name: '', color: getLeastUsedColor(categories) })}
      />
      {draft && (
        <NameSheet
          title={draft.id ? 'Edit category' : 'New category'}
          fieldLabel="Category name"
          submitLabel="Save"
          initialName={draft.name}
          schema={createUniqueNameSchema(removeById(categories, draft.id))}
          onSubmit={(name) =>
            draft.id
              ? actions.updateCategory(draft.id, { name, color: draft.color })
              : actions.addCategory({ name, color: draft.color })
          }
          onClose={() => setDraft(null)}
        >
          <ColorPicker value={draft.color} onChange={(color) => setDraft({ ...draft, color })} />
        </NameSheet>
      )}
    </>
  );
}

function TagSection(): ReactNode {
  const actions = useActions();
  const activities = useDocumentField('activities');
  const tags = useDocumentField('tags');
  const [draft, setDraft] = useState<Partial<Tag> | null>(null);

  return (
    <>
      <SectionHeader title="Tags" />
      {sortByName(tags).map((tag) => (
        <LabelRow
          key={tag.id}
          name={tag.name}
          tile={<IconTile icon="tag" color={TILE_COLORS.neutral} />}
          activityCount={activities.filter((activity) => activity.tagIds.includes(tag.id)).length}
          onEdit={() => setDraft(tag)}
          onDelete={() => actions.deleteTag(tag.id)}
        />
      ))}
      <AddRow
        title="New tag"
        hint={tags.length === 0 ? 'Filters the list and the wheel' : undefined}
        onPress={() => setDraft({})}
      />
      {draft && (
        <NameSheet
          title={draft.id ? 'Rename tag' : 'New tag'}
          fieldLabel="Tag name"
          submitLabel="Save"
          initialName={draft.name}
          schema={createUniqueNameSchema(removeById(tags, draft.id))}
          onSubmit={(name) => (draft.id ? actions.renameTag(draft.id, name) : actions.addTag(name))}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}

type LabelRowProps = {
  name: string;
  tile: ReactNode;
  activityCount: number;
  onEdit: () => void;
  onDelete: () => void;
};

function LabelRow({ name, tile, activityCount, onEdit, onDelete }: LabelRowProps): ReactNode {
  const { runWithUndo } = useActions();
  return (
    <ListRow
      title={name}
      subtitle={formatActivityCount(activityCount)}
      leading={tile}
      trailing={<Icon name="pencil-outline" size={20} color="textMuted" />}
      controls={
        <IconButton
          label={`Delete ${name}`}
          icon="delete-outline"
          variant="plain"
          color="dangerText"
          onPress={() => runWithUndo(`Deleted ${name}`, onDelete)}
        />
      }
      onPress={onEdit}
    />
  );
}

function AddRow({
  title,
  hint,
  onPress,
}: {
  title: string;
  hint: string | undefined;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={hint}
      titleColor="primary"
      leading={<Icon name="plus-circle-outline" size={40} color="primary" />}
      hasDivider={false}
      onPress={onPress}
    />
  );
}
