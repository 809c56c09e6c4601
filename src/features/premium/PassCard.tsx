import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entitlement } from '@/api/passes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/illustrations/Illustration';
import { Text } from '@/components/Text';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { includesReports, STORE_NAMES, TIER_NAMES } from './tiers';
import { useOpenUrl } from './useOpenUrl';
import { useAreReportsOffered } from './useTierList';

function Introduction(): ReactElement {
  const areReportsOffered = useAreReportsOffered();
  return (
    <View style={styles.introduction}>
      <Illustration name={areReportsOffered ? 'report' : 'cloud'} />
      <Text role="heading" variant="heading" align="center">
        {areReportsOffered ? 'See how story time adds\u00A0up' : 'Room for every cover'}
      </Text>
      <Text tone="secondary" align="center">
        A pass adds {areReportsOffered && 'monthly reports and '}room for more photos. Everything
        else stays free.
      </Text>
    </View>
  );
}

function describePass(
  { tier, willRenew }: Entitlement,
  endDate: string,
): { caption: string; message: string } {
  if (tier !== 'none') {
    const message = willRenew ? `Renews ${endDate}` : `Ends ${endDate} and won’t renew`;
    return { caption: 'Your pass', message };
  }
  if (willRenew) {
    const message = `It was due to renew ${endDate}. We’ll check as soon as we can connect.`;
    return { caption: 'Not confirmed yet', message };
  }
  const message = `Ended ${endDate}. Your photos and past reports are still here.`;
  return { caption: 'Expired', message };
}

/** The current pass or the one that ended last, or an introduction if there never was one. */
export function PassCard({ entitlement }: { entitlement: Entitlement | null }): ReactElement {
  const navigation = useNavigation();
  const { services, dateFormatter } = useApp();
  const today = useToday();
  const openUrl = useOpenUrl();

  const isActive = entitlement !== null && entitlement.tier !== 'none';
  const tier = entitlement?.tier === 'none' ? entitlement.expiredTier : entitlement?.tier;
  if (!tier || !entitlement?.expiresAt || !entitlement.source) return <Introduction />;

  const { source } = entitlement;
  const date = dateFormatter.formatMonthAndDay(new Date(entitlement.expiresAt), today);
  const isFromThisStore = source === services.billing.store;
  const { caption, message } = describePass(entitlement, date);

  return (
    <Card variant={isActive ? 'tinted' : 'outlined'}>
      <View style={styles.text}>
        <Text variant="caption" tone={isActive ? 'accent' : 'secondary'}>
          {caption}
        </Text>
        <Text role="heading" variant="screenTitle">
          {TIER_NAMES[tier]}
        </Text>
        <Text>{message}</Text>
        {isActive && !isFromThisStore && (
          <Text variant="secondary" tone="primary">
            You bought it through {STORE_NAMES[source]}, so change or cancel it there.
          </Text>
        )}
      </View>
      {includesReports(tier) && (
        <Button
          label="Open reports"
          icon={ChartColumn}
          size="small"
          variant={isActive ? 'primary' : 'tinted'}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
      {isFromThisStore && (
        <Button
          label="Manage subscription"
          size="small"
          variant="plain"
          onPress={() => openUrl(services.billing.manageSubscriptionsUrl)}
          style={styles.lastButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
  text: { gap: spacing.xs },
  lastButton: { marginVertical: -spacing.sm },
});
