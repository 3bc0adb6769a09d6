import { useRef } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CodeCells } from '@/components/ui/CodeCells';
import { runUserAction } from '@/components/ui/runUserAction';
import { showToast } from '@/components/ui/Toast';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServices } from '@/hooks/useServices';
import { buildInviteLink, INVITE_CODE_LENGTH } from '@/utils/codes';
import { QrCode } from './QrCode';

const QR_SIZE = 184;
const COMPACT_QR_SIZE = 124;

export function useQrSize(): number {
  return useIsCompact() ? COMPACT_QR_SIZE : QR_SIZE;
}

export function InviteCard({ inviteCode }: { inviteCode: string }) {
  const { adapters, apiUrl } = useServices();
  const qrSize = useQrSize();
  const qrRef = useRef<Svg>(null);

  async function copyCode() {
    await adapters.share.copyText(inviteCode);
    showToast('Code copied', 'success');
  }

  async function sharePicture() {
    const content = await new Promise<string>((resolve) => qrRef.current?.toDataURL(resolve));
    await adapters.share.shareFile({
      name: 'porchlight-invite.png',
      mimeType: 'image/png',
      content,
      encoding: 'base64',
    });
  }

  return (
    <Card className="gap-3 pb-2">
      <View
        accessible
        role="img"
        aria-label="QR code of the invite link"
        className="self-center overflow-hidden rounded-field"
      >
        <QrCode ref={qrRef} text={buildInviteLink(apiUrl, inviteCode)} size={qrSize} />
      </View>
      <View accessible role="img" aria-label={`Invite code ${[...inviteCode].join(' ')}`}>
        <CodeCells
          code={inviteCode}
          length={INVITE_CODE_LENGTH}
          getCellClassName={() => 'border border-border bg-background'}
        />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button
          label="Copy code"
          icon="copy-outline"
          variant="plain"
          size="inline"
          onPress={() => runUserAction(copyCode)}
        />
        <Button
          label="Share picture"
          icon="qr-code-outline"
          variant="plain"
          size="inline"
          onPress={() => runUserAction(sharePicture)}
        />
      </View>
    </Card>
  );
}
