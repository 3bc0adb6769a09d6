import { useNavigation } from '@react-navigation/native';
import { Pressable, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { useEmergencyCall } from '@/hooks/useEmergencyCall';
import { useSosStore } from '@/store/sosStore';
import { shadows } from '@/styles/theme';

import { useSosAudience } from './useSosAudience';
import { useSosHold } from './useSosHold';

function SosFace({ caption }: { caption: string }) {
  return (
    <View
      className="h-bar w-bar items-center justify-center rounded-full bg-sos"
      style={shadows.sos}
    >
      <Text
        allowFontScaling={false}
        selectable={false}
        className="font-extrabold text-[18px] leading-[21px] text-white"
      >
        SOS
      </Text>
      <Text
        allowFontScaling={false}
        selectable={false}
        className="font-semibold text-[11px] leading-[14px] text-white"
      >
        {caption}
      </Text>
    </View>
  );
}

function HoldButton() {
  const { gesture, accessibilityProps } = useSosHold();
  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} aria-label="SOS, hold to send" collapsable={false}>
        <SosFace caption="hold" />
      </View>
    </GestureDetector>
  );
}

function ReturnButton() {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label="SOS is on, open it"
      onPress={() => navigation.navigate('ActiveSos', undefined, { pop: true })}
      className="active:opacity-70"
    >
      <SosFace caption="is on" />
    </Pressable>
  );
}

function NoAudienceButton() {
  const { emergencyNumber, callEmergencyServices } = useEmergencyCall();

  async function offerCall(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Nobody would be alerted',
      message: `An SOS goes to the other people in your groups, and there are none yet. If you need help now, call ${emergencyNumber}.`,
      confirmLabel: 'Call emergency services',
      cancelLabel: 'Not now',
      icon: 'call',
      isDestructive: true,
    });
    if (isConfirmed) await callEmergencyServices();
  }

  return (
    <Pressable
      role="button"
      aria-label="SOS, nobody would be alerted"
      onPress={offerCall}
      className="active:opacity-70"
    >
      <SosFace caption="call" />
    </Pressable>
  );
}

export function SosButton() {
  const isTracking = useSosStore((state) => state.localSos !== null);
  const { isEmpty } = useSosAudience();

  if (isTracking) return <ReturnButton />;
  return isEmpty ? <NoAudienceButton /> : <HoldButton />;
}
