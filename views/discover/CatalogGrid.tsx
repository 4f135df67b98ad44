// A sortable, endless grid of the catalog pins that match a request.
import { useState, type ReactNode } from 'react';
import { invalidateTags } from '../../api/cache';
import { usePinPagesInfiniteQuery } from '../../api/catalogPages';
import type { ListPinsApiArg, Pin, PinSort } from '../../api/generated';
import { CatalogPinTile } from '../../components/CatalogPinTile';
import { OptionSheet } from '../../components/OptionSheet';
import { PagedList } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { useAppDispatch } from '../../store/hooks';
import { SORT_CHOICES } from './catalogFilters';

interface CatalogGridProps {
  title: string;
  args: ListPinsApiArg;
  /** The sections above the title. */
  header?: ReactNode;
  /** Links to more of the catalog, under `header`. An error replaces them, since they would fail too. */
  shortcuts?: ReactNode;
  empty: ReactNode;
  renderPin?: (pin: Pin) => ReactNode;
}

const RELEVANCE_CHOICE = { value: undefined, label: 'Best match' };

export function CatalogGrid({
  title,
  args,
  header,
  shortcuts,
  empty,
  renderPin = (pin) => <CatalogPinTile pin={pin} />,
}: CatalogGridProps) {
  const dispatch = useAppDispatch();
  const columnCount = usePinColumnCount();
  const sortSheet = useDisclosure();
  const [chosenSort, setChosenSort] = useState<PinSort>();
  const sort = chosenSort ?? (args.query ? undefined : 'newest');
  const choices = args.query ? [RELEVANCE_CHOICE, ...SORT_CHOICES] : SORT_CHOICES;
  const sortLabel = choices.find(({ value }) => value === sort)?.label ?? '';
  const query = usePinPagesInfiniteQuery({ ...args, sort });
  const hasPins = Boolean(query.data?.pages[0]?.items.length);

  /** The sections in `header` make requests of their own, which a pull or a retry repeats too. */
  function refreshCatalog() {
    const request = query.refetch();
    dispatch(invalidateTags(['catalog']));
    return request;
  }

  return (
    <>
      <PagedList
        query={{ ...query, refetch: refreshCatalog }}
        numColumns={columnCount}
        header={
          <>
            {header}
            {(hasPins || !query.isError) && shortcuts}
            {hasPins && (
              <SectionHeader isInset title={title} action={{ label: sortLabel, onPress: sortSheet.open }} />
            )}
          </>
        }
        empty={empty}
        renderItem={renderPin}
      />
      <OptionSheet
        {...sortSheet.sheetProps}
        title="Sort by"
        choices={choices}
        value={sort}
        onChange={setChosenSort}
      />
    </>
  );
}
