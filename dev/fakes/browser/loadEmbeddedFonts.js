import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { fontFamilies } from '@themes/typography';

const FONT_ASSETS = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
};

/** Stands in for the fonts that app.config.js embeds in a native build. They load while the app opens its storage. */
export function loadEmbeddedFonts() {
  for (const [fontFamily, asset] of Object.entries(FONT_ASSETS)) {
    const fontFace = new FontFace(fontFamily, `url("${Asset.fromModule(asset).uri}")`);
    document.fonts.add(fontFace);
    fontFace.load();
  }
}
