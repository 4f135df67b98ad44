// Discover's section of the sets that the collector is closest to finishing.
import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';
import { SectionHeader } from '../../components/SectionHeader';
import { selectAlmostCompleteSetIds } from '../../store/collection/setProgress';
import { useAppSelector } from '../../store/hooks';
import { CachedSetCard } from './GroupCard';

const SHOWN_SET_COUNT = 2;

export function AlmostComplete() {
  const navigation = useNavigation();
  const setIds = useAppSelector(selectAlmostCompleteSetIds);
  if (setIds.length === 0) return null;
  return (
    <YStack paddingHorizontal="$lg">
      <SectionHeader
        title="Almost complete"
        action={{ label: 'See all', onPress: () => navigation.navigate('AlmostComplete') }}
      />
      {setIds.slice(0, SHOWN_SET_COUNT).map((setId) => (
        <CachedSetCard key={setId} setId={setId} />
      ))}
    </YStack>
  );
}
