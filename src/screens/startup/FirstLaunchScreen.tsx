import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CoverFan } from '@/components/cover/CoverFan';
import { SecondaryActions } from '@/components/SecondaryActions';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import type { ChildFields } from '@/domain/commands/childCommands';
import { ChildNameAndBirthdayFields } from '@/features/children/ChildNameAndBirthdayFields';
import { useChildForm } from '@/features/children/useChildForm';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { FirstLaunchSyncBanners } from '@/features/sharing/FirstLaunchSyncBanners';
import { useApp } from '@/state/AppContext';
import { addAndSelectChild } from '@/state/shelfActions';
import { spacing } from '@/theme/tokens';

export function FirstLaunchScreen(): ReactElement {
  const { store } = useApp();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const form = useChildForm();
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const { submitForm } = useFormSubmission(form);

  async function startShelf(fields: ChildFields): Promise<void> {
    await addAndSelectChild(store, fields);
  }

  return (
    <StackScreen
      footer={
        <>
          <Button
            label={name === '' ? 'Start a shelf' : `Start ${name}’s shelf`}
            onPress={() => submitForm(startShelf)}
          />
          <SecondaryActions
            actions={[
              { label: 'I have an invite', onPress: () => navigation.navigate('AcceptInvite') },
              { label: 'Restore my records', onPress: () => navigation.navigate('Restore') },
            ]}
          />
        </>
      }
    >
      <FirstLaunchSyncBanners />
      {!isShortWindow && (
        <View style={styles.artwork}>
          <CoverFan />
        </View>
      )}
      <View style={styles.introduction}>
        <Text variant="caption" tone="accent">
          Oncemore
        </Text>
        <Text role="heading" variant="screenTitle" style={styles.title}>
          Who are you reading to?
        </Text>
        <Text tone="secondary">Keep every story you share. No account needed.</Text>
      </View>
      <ChildNameAndBirthdayFields form={form} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.sm },
  introduction: { gap: spacing.sm },
  title: { maxWidth: 260 },
});
