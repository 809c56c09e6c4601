import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';

import { TIER_NAMES } from './tiers';
import { useEntitlement } from './useEntitlement';

export function PremiumSettingsGroup(): ReactElement {
  const navigation = useNavigation();
  const tier = useEntitlement().entitlement?.tier ?? 'none';
  return (
    <ListGroup title="Pass">
      <SettingsRow
        icon={Sparkles}
        label="Premium"
        value={tier === 'none' ? null : TIER_NAMES[tier]}
        onPress={() => navigation.navigate('Premium')}
      />
      <SettingsRow
        icon={ChartColumn}
        label="Monthly reports"
        onPress={() => navigation.navigate('Reports')}
      />
    </ListGroup>
  );
}
