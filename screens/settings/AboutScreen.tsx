// The app's version, its independence from Disney, how to reach the team, and the credits.
import { Image } from 'expo-image';
import { YStack } from 'tamagui';
import appIcon from '../../assets/icon.png';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { RADIUS } from '../../constants/theme';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

const APP_ICON_SIZE = 84;

const CREDITS = [
  {
    label: 'OpenStreetMap',
    caption: 'Some locations © OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    label: 'Fluent Emoji',
    caption: 'Illustrations drawn from art © Microsoft, MIT License',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    label: 'Inter',
    caption: 'Typeface by Rasmus Andersson, SIL Open Font License',
    url: 'https://rsms.me/inter/',
  },
  { label: 'Ionicons', caption: 'Icons by Ionic, MIT License', url: 'https://ionic.io/ionicons' },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { appVersion, contactEmail } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Screen>
      <StackHeader title="About" />
      <ScrollBody>
        <YStack alignItems="center" gap="$xs">
          <Image
            source={appIcon}
            style={{ width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: RADIUS.card }}
          />
          <Text variant="subtitle" marginTop="$sm">
            Lanyard
          </Text>
          <Text variant="caption" secondary>
            Version {appVersion}
          </Text>
          <Text variant="caption" secondary centered marginTop="$sm">
            Lanyard is an independent app for collectors. It is not affiliated with, endorsed by or sponsored
            by The Walt Disney Company.
          </Text>
        </YStack>
        <RowGroup>
          <ListRow
            icon="heart-outline"
            label="Community rules"
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <ListRow
            icon="mail-outline"
            label="Contact us"
            caption={contactEmail}
            onPress={() => openUrl(`mailto:${contactEmail}`)}
          />
        </RowGroup>
        <RowGroup title="Credits">
          {CREDITS.map(({ url, ...credit }) => (
            <ListRow key={url} role="link" {...credit} onPress={() => openUrl(url)} />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
