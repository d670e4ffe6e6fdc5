import './browser/idle-timeout';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/app/AppRoot';
import { i18n } from '@/i18n';
import { browserAdapters } from './browser/adapters';
import './browser/barcode-reader';
import './browser/page.css';
import './browser/system-fonts';

// The page language decides which regional glyph forms the browser uses for kanji.
i18n.on('languageChanged', (locale) => (document.documentElement.lang = locale));
document.documentElement.lang = i18n.language;

registerRootComponent(function BrowserApp() {
  return <AppRoot device={browserAdapters} />;
});
