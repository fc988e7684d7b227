/** A question that the notation leaves open. Each is answered with true or false. */
export type Choice =
  /** An unexplained ch 2 at the start of a row is a stitch. */
  | 'shortChainCounts'
  /** The same for a longer chain. */
  | 'longChainCounts'
  /** The chains before "4th ch from hook" are a stitch. */
  | 'skippedChainsCount'
  /** A first row that names no starting chain skips a turning chain. */
  | 'skipsChainsAtHook'
  /** "Rep from * 5 times" is 6 passes. */
  | 'timesMeansMore'
  /** The total includes the chains of spaces. */
  | 'totalIncludesChains'
  | 'totalIncludesSlipStitches'
  /** "Each st" includes the chains of the previous row. */
  | 'chainsAreStitches'
  /** "Each sp" means each stitch, since the previous row has no chain spaces. */
  | 'spaceMeansStitch'
  /** "Next dc" passes over stitches of other kinds. */
  | 'seeksNamedStitch'
  /** "3 sc in next 3 sts" is one in each. */
  | 'quantityIsSpread'
  /** "Sc in 2nd ch from hook, sc 20" is 20 stitches that start there. */
  | 'hookStitchStartsRun'
  /** "3 sc in same st" means 3 sc in one stitch, the next. */
  | 'sameMeansNext'
  /** "First st" is the stitch that the counting chain stands in. */
  | 'firstIsChainBase'
  /** "Dc3tog in next st" is worked into one stitch. */
  | 'togetherIsCluster'
  /** A stitch worked into an earlier row replaces the stitch behind it. */
  | 'replacesStitchBehind'
  /** The second side of an oval works into the end chain again. */
  | 'reusesEndChain'
  /** "In 3rd st" within a repeat skips two stitches. */
  | 'ordinalSkips'
  /** "(hdc, dc, hdc)" without a placement goes into one stitch. */
  | 'bracketsAreGroup'
  /** "Inc3" and "dec3" are one increase or decrease of three stitches. */
  | 'quantityIsSize'
  /** The stitches before an open repeat are the end of its last pass: "inc, *sc, inc; rep around". */
  | 'roundStartsWithinPass'
  /** "Ending with sc in last st" replaces the last step of a counted repeat. */
  | 'endingReplacesLastStep'
  /** The second stitch of "between next 2 sts" is the first of the next pair. */
  | 'gapsAreAdjacent'
  | 'openingSlipStitchesTravel'
  | 'closingSlipStitchJoins'
  /** The "x 5" of "3 sc, inc x 5" applies to the whole row. */
  | 'multiplierCoversRow'
  /** The "5 times" of "sc, dec, 5 times" applies only to the last stitch. */
  | 'multiplierCoversLastStitch'
  /** Brackets without a count repeat to the end of the row. */
  | 'bracketsRepeat'
  /** A row such as "2 sc, inc" repeats to its end without saying so. */
  | 'rowRepeats'
  /** "3 sc inc" is "3 sc, inc". */
  | 'commaIsOmitted'
  /** A bare "2 sc" is an increase. */
  | 'pairIsIncrease';

interface Preference {
  answer: boolean;
  /** The number of rows whose total confirmed `answer`, up to `SETTLED_CONFIRMATION_COUNT`. */
  confirmationCount: number;
}

/** The answers that earlier rows of the pattern needed. */
export type Preferences = Readonly<Partial<Record<Choice, Preference>>>;

/** After this many confirmations, a row that needs the opposite answer has an error. */
const SETTLED_CONFIRMATION_COUNT = 2;

/** Choices that reflect a designer's habit, and so carry over to later rows. */
const HABITUAL_CHOICES: ReadonlySet<Choice> = new Set([
  'shortChainCounts',
  'longChainCounts',
  'skippedChainsCount',
  'timesMeansMore',
  'totalIncludesChains',
  'totalIncludesSlipStitches',
  'multiplierCoversRow',
  'rowRepeats',
  'commaIsOmitted',
  'pairIsIncrease',
]);

/** One interpretation of a row: the likely answer to every choice, except the opposite answer to those in `flips`. */
export class Interpretation {
  readonly flips: readonly Choice[];
  /** The choices that the row has raised so far, with their latest answers. */
  readonly answers = new Map<Choice, boolean>();
  private readonly preferences: Preferences;

  constructor(preferences: Preferences, flips: readonly Choice[]) {
    this.preferences = preferences;
    this.flips = flips;
  }

  choose(choice: Choice, likelyAnswer: boolean): boolean {
    const preference = this.preferences[choice];
    if (preference?.confirmationCount === SETTLED_CONFIRMATION_COUNT) {
      return preference.answer;
    }
    const answer = (preference?.answer ?? likelyAnswer) !== this.flips.includes(choice);
    this.answers.set(choice, answer);
    return answer;
  }

  /** Returns the preferences for the rows after one that this interpretation fits. */
  getNextPreferences(isConfirmedByTotal: boolean): Preferences {
    let { preferences } = this;
    this.answers.forEach((answer, choice) => {
      const isFlipped = this.flips.includes(choice);
      // Only this habit is constant within a pattern. The others can vary with the stitch.
      const isConfirmed = isConfirmedByTotal && choice === 'timesMeansMore';
      if (isConfirmed || (isFlipped && HABITUAL_CHOICES.has(choice))) {
        const earlierCount = isFlipped ? 0 : (preferences[choice]?.confirmationCount ?? 0);
        preferences = { ...preferences, [choice]: { answer, confirmationCount: earlierCount + (isConfirmed ? 1 : 0) } };
      }
    });
    return preferences;
  }
}
