// One weight per family, by subpath: a package's index would bundle every weight.
import { GowunBatang_700Bold } from '@expo-google-fonts/gowun-batang/700Bold';
import { NotoSerifJP_600SemiBold } from '@expo-google-fonts/noto-serif-jp/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = {
  GowunBatang_700Bold,
  NotoSerifJP_600SemiBold,
  SourceSerif4_600SemiBold,
  ...Ionicons.font,
};
