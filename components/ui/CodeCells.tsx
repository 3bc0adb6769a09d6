import { useWindowDimensions, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';
import { Text } from './Text';

const TALL_CELL_MIN_WINDOW_WIDTH = 360;

type CodeCellsProps = {
  code: string;
  length: number;
  getCellClassName: (index: number) => string;
};

/** One box per character. Hidden from screen readers: the parent provides the whole code. */
export function CodeCells({ code, length, getCellClassName }: CodeCellsProps) {
  const heightClassName =
    useWindowDimensions().width < TALL_CELL_MIN_WINDOW_WIDTH ? 'h-12' : 'h-[58px]';
  return (
    <View aria-hidden className="flex-row gap-2">
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          className={`${heightClassName} flex-1 items-center justify-center rounded-field ${getCellClassName(index)}`}
        >
          <Text variant="code" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}
