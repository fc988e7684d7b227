import { arrangePhotoText, type RecognizedLine } from '@crochet/pattern';

/** Returns the text that `pages` add to `earlierPages`. A running header shows only in comparison with those. */
export function arrangeAddedPages(
  earlierPages: RecognizedLine[][],
  pages: RecognizedLine[][],
): ReturnType<typeof arrangePhotoText> {
  const earlierRunningTexts = arrangePhotoText(earlierPages).runningTexts;
  const { pageTexts, runningTexts } = arrangePhotoText([...earlierPages, ...pages]);
  return {
    pageTexts: pageTexts.slice(earlierPages.length),
    runningTexts: runningTexts.filter((text) => !earlierRunningTexts.includes(text)),
  };
}
