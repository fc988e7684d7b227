import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const LINKS = {
  'temperature-blanket.com': 'https://temperature-blanket.com',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
};

export function YarnDataCredit(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <VStack gap="sm">
      <Caption>
        * Model-labelled: supplied by an AI model and not checked against a label. Drape is an estimate. With an
        allergy, always read the label.
      </Caption>
      <Caption>
        Yarn data adapted from temperature-blanket.com under CC BY 4.0: a subset, with names and weights standardised,
        merged with figures from Ravelry, makers and shops. Brand names belong to their owners.
      </Caption>
      <HStack gap="lg" wrap>
        {Object.entries(LINKS).map(([label, url]) => (
          <Touchable key={url} role="link" label={label} onPress={() => openUrl(url)} style={styles.link}>
            <Text variant="captionBold" color="primary">
              {label}
            </Text>
          </Touchable>
        ))}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%' } });
