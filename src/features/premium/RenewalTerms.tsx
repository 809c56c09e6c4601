import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TierList } from '@/api/passes';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useApp } from '@/state/AppContext';
import { spacing } from '@/theme/tokens';

import { STORE_NAMES } from './tiers';
import { useOpenUrl } from './useOpenUrl';

export function RenewalTerms({ tierList }: { tierList: TierList }): ReactElement {
  const { store } = useApp().services.billing;
  const openUrl = useOpenUrl();
  const documents = [
    { label: 'Terms of use', url: tierList.termsUrl },
    { label: 'Privacy policy', url: tierList.privacyUrl },
  ];
  return (
    <View>
      <Text variant="secondary" align="center">
        A pass renews automatically at the price shown until you cancel it through{' '}
        {STORE_NAMES[store]}, at least 24 hours before it renews. Your photos and past reports stay
        after it ends.
      </Text>
      <View style={styles.links}>
        {documents.map(
          ({ label, url }) =>
            url !== null && (
              <Button
                key={label}
                label={label}
                variant="plain"
                size="small"
                onPress={() => openUrl(url)}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
