import { createContext, type ReactElement, type ReactNode, useContext, useReducer } from 'react';

import type { LibraryFilter } from './useLibraryItems';

interface LibraryView {
  searchText: string;
  filter: LibraryFilter;
  /** IDs of virtual Psets. Null outside selection mode. */
  selection: ReadonlySet<string> | null;
}

type LibraryViewState = [view: LibraryView, updateView: (changes: Partial<LibraryView>) => void];

const LibraryViewContext = createContext<LibraryViewState | null>(null);

/** Holds the list's state above the stack, because a rotation remounts the list in another pane. */
export function LibraryViewProvider({ children }: { children: ReactNode }): ReactElement {
  const viewState = useReducer(
    (view: LibraryView, changes: Partial<LibraryView>) => ({ ...view, ...changes }),
    { searchText: '', filter: 'all', selection: null },
  );
  return <LibraryViewContext value={viewState}>{children}</LibraryViewContext>;
}

export function useLibraryView(): LibraryViewState {
  const viewState = useContext(LibraryViewContext);
  if (!viewState) {
    throw new Error('useLibraryView requires a LibraryViewProvider');
  }
  return viewState;
}
