import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { SourceFilter } from '@/engine/library/filterEntries';

const SOURCE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'builtin', label: 'Built-in' },
  { value: 'imported', label: 'Imported' },
] as const;

export interface LibraryHeaderProps {
  source: SourceFilter;
  /** `undefined` while the search field is closed. */
  query: string | undefined;
  onSourceChange(source: SourceFilter): void;
  onQueryChange(query: string | undefined): void;
  onImport(): void;
}

export function LibraryHeader({
  source,
  query,
  onSourceChange,
  onQueryChange,
  onImport,
}: LibraryHeaderProps): ReactElement {
  return (
    <ScreenHeader title="Library">
      {query === undefined ? (
        <>
          <SegmentedControl
            label="Show"
            optionRole="tab"
            options={SOURCE_OPTIONS}
            value={source}
            onChange={onSourceChange}
          />
          <IconButton icon="search" label="Search" onPress={() => onQueryChange('')} />
        </>
      ) : (
        <>
          <TextField
            label="Search pieces"
            placeholder="Title or composer"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={onQueryChange}
            style={styles.searchField}
          />
          <IconButton icon="close" label="Close search" onPress={() => onQueryChange(undefined)} />
        </>
      )}
      <Button label="Import" icon="plus" onPress={onImport} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  searchField: { width: '42%', maxWidth: 360 },
});
