import { CollectionScreen } from './CollectionScreen';
import { LibraryPatternScreen } from './LibraryPatternScreen';

export const libraryScreens = {
  Collection: { screen: CollectionScreen, options: { title: 'Collection' } },
  LibraryPattern: { screen: LibraryPatternScreen, options: { title: 'Pattern', headerShown: false } },
};
