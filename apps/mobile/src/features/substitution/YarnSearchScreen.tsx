import { getYarnName } from '@crochet/calculators';
import { MAX_YARN_NAME_LENGTH } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { createYarnSearch } from './createYarnSearch';
import { summarizeYarn } from './describeYarn';
import { loadYarnCatalog } from './loadYarnCatalog';
import { useSelectYarn } from './useSelectYarn';
import { YarnDataCredit } from './YarnDataCredit';

const MAX_MATCH_COUNT = 12;

export function YarnSearchScreen(): ReactElement {
  const navigation = useNavigation();
  const { units } = useSettings();
  // On a small phone, the title would leave no room for the matches above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const selectYarn = useSelectYarn();
  const [query, setQuery] = useState('');
  const searchYarns = useMemo(() => createYarnSearch(loadYarnCatalog()), []);
  const searchedName = query.trim();
  const matches = searchedName === '' ? [] : searchYarns(searchedName);
  const openLabelForm = (): void => navigation.navigate('YarnLabel', { searchedName });
  return (
    <Screen footer={<Button label="My yarn is not listed" variant="secondary" onPress={openLabelForm} />}>
      {!isKeyboardVisible && <ScreenTitle title="Which yarn are you replacing?" />}
      <TextField
        role="searchbox"
        label="Brand or yarn name"
        placeholder="Stylecraft Special DK"
        hint={`Searches ${loadYarnCatalog().length} yarns, offline.`}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_YARN_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
      />
      {searchedName !== '' && (
        <Card>
          {matches.slice(0, MAX_MATCH_COUNT).map((yarn) => (
            <ListItem
              key={getYarnName(yarn)}
              title={getYarnName(yarn)}
              description={summarizeYarn(yarn, units)}
              onPress={() => selectYarn({ name: getYarnName(yarn), profile: yarn })}
            />
          ))}
          {matches.length === 0 && (
            <Text color="textSecondary">
              No yarn has that name. Check the spelling, or tap “My yarn is not listed”.
            </Text>
          )}
          {matches.length > MAX_MATCH_COUNT && (
            <Text color="textSecondary">{`${matches.length - MAX_MATCH_COUNT} more. Keep typing to narrow them down.`}</Text>
          )}
        </Card>
      )}
      {matches.length > 0 && <YarnDataCredit />}
    </Screen>
  );
}
