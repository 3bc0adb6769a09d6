import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { StatusBanners } from '@/components/banners/StatusBanners';
import { ensureCodeSent } from '@/components/signIn/ensureCodeSent';
import { SignInHero } from '@/components/signIn/SignInHero';
import { SignedOutSosNotice } from '@/components/sos/SignedOutSosNotice';
import { Button } from '@/components/ui/Button';
import { IconNote } from '@/components/ui/IconNote';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useBottomInset } from '@/components/ui/useBottomInset';
import type { ScreenProps } from '@/constants/routes';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';
import { useSosStore } from '@/store/sosStore';
import { emailSchema } from '@/utils/text';

// Keeps the button below the field above the keyboard.
const KEYBOARD_CLEARANCE = 110;

const formSchema = z.object({ email: emailSchema });

function getIntroduction(isSessionExpired: boolean, hasInvite: boolean): string {
  if (isSessionExpired) return 'This phone was signed out. Get a new code to carry on.';
  if (hasInvite) return 'Sign in to open your invite. We’ll email you a code.';
  return 'No password: we’ll email you a code.';
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { session } = useServices();
  const isSessionExpired = useSessionStore((state) => state.status === 'expired');
  // `user` is still set while a sign-out or a deletion clears the phone.
  const previousEmail = useSessionStore(({ user }) => (isSessionExpired && user ? user.email : ''));
  const hasInvite = useSessionStore((state) => state.pendingInviteCode !== null);
  const isSosRunning = useSosStore((state) => state.localSos !== null);
  const isCompact = useIsCompact();
  // The hero gives way when the banners, the form and the SOS actions need its space.
  const hasHero = !isSosRunning && !(isSessionExpired && isCompact);
  const isFocused = useIsFocused();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: previousEmail },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'email', async ({ email }) => {
    const sentAtMs = await ensureCodeSent(() => session.requestCode(email));
    navigation.navigate('SignInCode', { email, sentAtMs });
  });

  return (
    <View role="main" className="flex-1 bg-night" style={{ paddingTop: topInset }}>
      {isFocused && <StatusBar style="light" />}
      <View className="h-2" />
      <StatusBanners />
      <View className="flex-1 bg-surface">
        <KeyboardAwareScrollView
          bounces={false}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          {hasHero && <SignInHero />}
          <View className="bg-night">
            <View
              className="gap-3 rounded-t-sheet bg-surface px-gutter pt-5"
              style={{ paddingBottom: bottomInset }}
            >
              <View className="gap-1.5 pb-1">
                <Text role="heading" aria-level={2} variant="heading">
                  {isSessionExpired ? 'Sign in again' : 'Sign in or sign up'}
                </Text>
                {!(isSosRunning && isCompact) && (
                  <Text color="muted">{getIntroduction(isSessionExpired, hasInvite)}</Text>
                )}
              </View>
              <TextField
                control={form.control}
                name="email"
                label="Email address"
                isLabelHidden
                icon="mail-outline"
                placeholder="Email address"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={submitForm}
              />
              <Button label="Send me a code" isLoading={isSubmitting} onPress={submitForm} />
              <SignedOutSosNotice />
              {!isSosRunning && (
                <IconNote icon="lock-closed" color="muted" className="justify-center px-1">
                  Each person needs their own address. Nobody in your groups sees it.
                </IconNote>
              )}
            </View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}
