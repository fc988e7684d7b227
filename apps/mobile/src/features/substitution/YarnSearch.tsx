import { getYarnName } from '@crochet/calculators';
import { createSearchMatcher, foldSearchText, MAX_YARN_NAME_LENGTH } from '@crochet/contracts';
import { type ReactElement, useMemo } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { summarizeYarn } from './describeYarn';
import { loadYarnCatalog } from './loadYarnCatalog';
import type { OriginalYarn } from './originalYarn';
import { YarnDataCredit } from './YarnDataCredit';

interface YarnSearchProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (yarn: OriginalYarn) => void;
  onEnterLabel: () => void;
  onCancel?: () => void;
}

const MAX_MATCH_COUNT = 12;

export function YarnSearch({ query, onChangeQuery, onSelect, onEnterLabel, onCancel }: YarnSearchProps): ReactElement {
  const { units } = useSettings();
  const entries = useMemo(
    () =>
      loadYarnCatalog().map((yarn) => ({
        name: getYarnName(yarn),
        profile: yarn,
        searchText: foldSearchText(getYarnName(yarn)),
      })),
    [],
  );
  const hasQuery = query.trim() !== '';
  const matchesQuery = createSearchMatcher(query);
  const matches = hasQuery ? entries.filter(({ searchText }) => matchesQuery(searchText)) : [];
  return (
    <Screen footer={<Button label="My yarn is not listed" variant="secondary" onPress={onEnterLabel} />}>
      <ScreenTitle title="Which yarn are you replacing?" />
      <TextField
        role="searchbox"
        label="Brand or yarn name"
        placeholder="Stylecraft Special DK"
        hint={`Searches ${entries.length} yarns, offline.`}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_YARN_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
      />
      {hasQuery && (
        <Card>
          {matches.slice(0, MAX_MATCH_COUNT).map(({ name, profile }) => (
            <ListItem
              key={name}
              title={name}
              description={summarizeYarn(profile, units)}
              onPress={() => onSelect({ name, profile })}
            />
          ))}
          {matches.length === 0 && (
            <Text color="textSecondary">No yarn has that name. Check the spelling, or tap My yarn is not listed.</Text>
          )}
          {matches.length > MAX_MATCH_COUNT && (
            <Text color="textSecondary">{`${matches.length - MAX_MATCH_COUNT} more. Keep typing to narrow them down.`}</Text>
          )}
        </Card>
      )}
      {onCancel && <Button label="Back to the matches" variant="text" onPress={onCancel} />}
      {matches.length > 0 && <YarnDataCredit />}
    </Screen>
  );
}
