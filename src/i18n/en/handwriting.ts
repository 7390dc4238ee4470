import type { Translation } from '../translation';
import type { handwriting as source } from '../zh/handwriting';

export const handwriting: Translation<typeof source> = {
  previousPage: 'Previous page',
  nextPage: 'Next page',
  targets: {
    title: 'Characters to write',
    hint: 'Tap one to see its stroke order',
    showStrokeOrder: '{{char}}, show stroke order',
    strokeCount: '{{count}} strokes · tap to replay',
    strokeCount_one: '1 stroke · tap to replay',
    noStrokeOrder: 'Stroke order is not available for this character right now',
    previous: 'Previous character',
    next: 'Next character',
  },
  capture: {
    title: 'Photograph the page',
    count: '{{count}}/{{max}} photos',
    takePhoto: 'Take a photo',
    takeAnother: 'Take another',
    chooseFromGallery: 'Choose from gallery',
    retakePhoto: 'Retake photo {{number}}',
    removePhoto: 'Remove photo {{number}}',
    preparing: 'Preparing the photo…',
    limitReached: '{{max}} photos at most. Retake or remove one to change it.',
    unreadable: "That photo can't be opened. Take it again or choose another.",
    tips: { flat: 'Lay it flat', light: 'Good light', whole: 'Whole page' },
  },
  photo: {
    title: 'Photos',
    label: 'Photo {{number}}',
    tab: 'Photo {{number}}',
    enlarge: 'Enlarge photo {{number}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showMarks: 'Show marks',
    hideMarks: 'Hide marks',
    loadFailed: "The photo didn't load",
  },
  report: {
    printedTitle: 'This page looks printed',
    printedMessage:
      'It may show a textbook or a copybook’s models. Check the photo before relying on the score.',
    best: 'Best written',
    practice: 'To practise',
    illegibleTitle: 'Illegible characters',
    illegibleMessage:
      'They may be left out or unclear in the photo, or the AI may have missed them. Each counts 0, and the teacher can change the score.',
    others: 'Other characters',
    showOthers: 'Show {{count}} more',
    comparison: 'Compare with the model',
    scoreLabel: '{{name}}, score {{score}}',
    illegibleLabel: '{{name}}, illegible',
    written: 'Written',
    model: 'Model',
    notFound: 'Illegible',
    limits:
      'The AI judges shape only. It does not check stroke order, or notice an extra or a missing stroke.',
  },
  class: {
    hardest: 'Hardest characters',
    allExcellent: 'The class average is excellent for every character.',
    average: 'Average {{score}}',
    illegibleCount: '{{count}} illegible',
    followUp: 'Set a follow-up task',
    everyone: "Everyone's {{char}}",
    chooseCharacter: 'Character to compare',
    emptyTitle: 'No scored handwriting yet',
    emptyMessage:
      "As pupils submit, the class's hardest characters appear here, with everyone's side by side.",
  },
};
