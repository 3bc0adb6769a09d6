import { tones, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { ToneView } from './ToneView';

const SIZES = {
  small: { className: 'h-9 w-9 rounded-tile', iconSize: 18 },
  large: { className: 'h-16 w-16 rounded-hero', iconSize: 30 },
};

type IconTileProps = { icon: IconName; tone?: Tone; size?: keyof typeof SIZES };

export function IconTile({ icon, tone = 'accent', size = 'small' }: IconTileProps) {
  return (
    <ToneView tone={tone} className={`items-center justify-center ${SIZES[size].className}`}>
      <Icon name={icon} size={SIZES[size].iconSize} color={tones[tone].content} />
    </ToneView>
  );
}
