// One earlier scan: its photo, its best match and when it was made.
import { useNavigation } from '@react-navigation/native';
import { View } from 'tamagui';
import type { Scan } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PinImage } from '../../components/PinImage';
import { useServices } from '../../hooks/useServices';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { findLeadingMatch } from '../../utils/matchConfidence';
import { ScanImage } from './ScanImage';
import { describeScore } from './ScoreBadge';

export function RecentScanRow({ scan }: { scan: Scan }) {
  const navigation = useNavigation();
  const { now } = useServices();
  const match = findLeadingMatch(scan.matches);
  return (
    <ListRow
      label={match?.pin.name ?? 'No confident match'}
      caption={joinDetails(match && describeScore(match.score), formatTimeAgo(scan.createdAt, now()))}
      leading={
        <View
          position="relative"
          width="$thumbnail"
          height="$thumbnail"
          alignItems="center"
          justifyContent="center"
          overflow="hidden"
          borderRadius="$field"
          backgroundColor="$surfaceMuted"
        >
          {scan.imageUrl ? (
            <ScanImage url={scan.imageUrl} />
          ) : (
            <Icon name="image-outline" color="$textSecondary" />
          )}
        </View>
      }
      trailing={match && <PinImage pin={match.pin} isBare width="$touch" />}
      onPress={() => navigation.navigate('ScanDetail', { scanId: scan.id })}
    />
  );
}
