import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { AddMenuButton } from './AddMenuButton';
import { PhotoGrid } from './PhotoGrid';
import { SearchHeader } from './SearchHeader';
import { TimelineList } from './TimelineList';

export function TimelineScreen(): ReactNode {
  const [showsGrid, setShowsGrid] = useState(false);
  // Undefined while the search field is closed.
  const [query, setQuery] = useState<string>();
  const deferredQuery = useDeferredValue(query ?? '');

  const actions = (
    <>
      <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
      <IconButton
        icon={showsGrid ? BookOpen : LayoutGrid}
        label={showsGrid ? 'Show chapters' : 'Show photo grid'}
        onPress={() => setShowsGrid(!showsGrid)}
      />
      <AddMenuButton />
    </>
  );
  const header =
    query === undefined ? (
      <TabHeader title={showsGrid ? 'Photos' : 'Timeline'} actions={actions} />
    ) : (
      <SearchHeader query={query} onChangeQuery={setQuery} onClose={() => setQuery(undefined)} />
    );

  return (
    <Screen header={header} isScrollable={false}>
      {showsGrid && query === undefined ? <PhotoGrid /> : <TimelineList query={deferredQuery} />}
    </Screen>
  );
}
