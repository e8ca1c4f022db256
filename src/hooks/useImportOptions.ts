import { useStackNavigation } from './useStackNavigation';

/** The four ways to add a recipe, as menu items. */
export function useImportOptions() {
  const { navigate } = useStackNavigation();
  return [
    {
      title: 'Paste text',
      description: 'From a note, a message or a page',
      icon: 'content-paste',
      onSelect: () => navigate('PasteImport'),
    },
    {
      title: 'Link',
      description: 'A recipe page or a video',
      icon: 'link-variant',
      onSelect: () => navigate('LinkImport'),
    },
    {
      title: 'Screenshots',
      description: 'Up to 10 from your photos',
      icon: 'image-multiple-outline',
      onSelect: () => navigate('ImageImport', { sourceType: 'screenshot' }),
    },
    {
      title: 'Scan card',
      description: 'Handwritten or printed',
      icon: 'camera-outline',
      onSelect: () => navigate('ImageImport', { sourceType: 'scan' }),
    },
  ] as const;
}
