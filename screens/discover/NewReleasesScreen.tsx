// Every release, newest first.
import { usePinPagesInfiniteQuery } from '../../api/catalogPages';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { EmptyGroupState } from '../../views/discover/EmptyGroupState';
import { ReleaseCard } from '../../views/discover/ReleaseCard';

export function NewReleasesScreen() {
  return (
    <Screen>
      <StackHeader title="New releases" />
      <PagedList
        query={usePinPagesInfiniteQuery({ sort: 'newest' })}
        numColumns={2}
        empty={<EmptyGroupState />}
        renderItem={(pin, index) => <ReleaseCard pin={pin} index={index} />}
      />
    </Screen>
  );
}
