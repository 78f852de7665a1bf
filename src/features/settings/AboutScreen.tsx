import { type ReactNode, useState } from 'react';
import licenses from '../../../assets/licenses.json';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { Mascot } from '../../ui/mascot/Mascot';
import { Sheet } from '../../ui/overlay/Sheet';
import { ListRow } from '../../ui/rows/ListRow';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { VirtualList } from '../../ui/screen/VirtualList';
import { Column } from '../../ui/Stack';

export function AboutScreen(): ReactNode {
  const [openPackage, setOpenPackage] = useState<(typeof licenses.packages)[number] | null>(null);
  return (
    <AppScreen layout="fixed" header={<ScreenHeader title="About" leading={<BackButton />} />}>
      <VirtualList
        data={licenses.packages}
        keyExtractor={(item) => item.name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            hasChevron
            onPress={() => setOpenPackage(item)}
          />
        )}
        ListHeaderComponent={<AboutHeader />}
      />
      {openPackage && (
        <Sheet title="License" onClose={() => setOpenPackage(null)}>
          <AppText variant="label">{openPackage.name}</AppText>
          <AppText variant="caption">{licenses.texts[openPackage.textIndex]}</AppText>
        </Sheet>
      )}
    </AppScreen>
  );
}

function AboutHeader(): ReactNode {
  const { appVersion } = useServices();
  return (
    <>
      <Column align="center">
        <Mascot pose="waving" width={150} />
        <AppText role="heading" variant="title">
          Whirligig
        </AppText>
        <AppText color="textMuted">{`Version ${appVersion}`}</AppText>
      </Column>
      <SectionHeader title="Privacy" />
      <Column gap="sm">
        <AppText>
          Whirligig has no account, no ads and no tracking, and it sends your data nowhere. Everything lives
          in a file on this phone.
        </AppText>
        <AppText>
          Your phone’s own backup may include that file. Files that you export go where you share them, and
          exported plans sync wherever your calendar does. Purchases go through your app store.
        </AppText>
      </Column>
      <SectionHeader title="Open-source licenses" />
    </>
  );
}
