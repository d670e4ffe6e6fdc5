import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { Asset } from 'expo-asset';

// Every phone has Japanese and Korean system fonts, but a computer may not.
// Roboto is in the font stack that react-native-web uses for system text.
function addSystemFont(fontModule: number, unicodeRange: string): void {
  document.fonts.add(
    new FontFace('Roboto', `url("${Asset.fromModule(fontModule).uri}")`, { unicodeRange }),
  );
}

addSystemFont(NotoSansJP_400Regular, 'U+3000-30FF, U+3400-9FFF, U+F900-FAFF, U+FF00-FFEF');
addSystemFont(NotoSansKR_400Regular, 'U+1100-11FF, U+3130-318F, U+AC00-D7AF');
