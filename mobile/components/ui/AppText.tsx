import { detectTextLocale } from '@kikicho/domain';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, colors, sansStyles, serifFonts, serifStyles } from '@/constants/theme';

const VARIANT_STYLES = { ...serifStyles, ...sansStyles };

const DEFAULT_MAX_FONT_SCALE = 2;
// Display sizes are already large, and a single word of them can fill the screen's width.
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANT_STYLES, number>> = {
  figure: 1.3,
  banner: 1.3,
  title: 1.3,
  heading: 1.4,
  name: 1.7,
  tab: 1.15,
};

const BROWSER_KOREAN_STYLE = Platform.select({ web: { wordBreak: 'keep-all' } as TextStyle });

interface AppTextProps extends TextProps {
  children: string;
  variant?: keyof typeof VARIANT_STYLES;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Android breaks Korean between any two syllables. U+2060 WORD JOINER forbids those breaks. */
function joinKoreanSyllables(text: string): string {
  return text.replace(/([가-힣\w])(?=[가-힣])/g, '$1\u2060');
}

export function AppText({
  children,
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  // By script, not by UI language: a Korean screen can show a Japanese name.
  const script = detectTextLocale(children);
  const isKorean = script === 'ko';
  const needsJoiners = isKorean && Platform.OS === 'android';
  return (
    <Text
      lineBreakStrategyIOS={isKorean ? 'hangul-word' : 'standard'}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      accessibilityLabel={needsJoiners ? children : undefined}
      style={[
        VARIANT_STYLES[variant],
        variant in serifStyles && { fontFamily: serifFonts[script] },
        isKorean && BROWSER_KOREAN_STYLE,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {needsJoiners ? joinKoreanSyllables(children) : children}
    </Text>
  );
}
