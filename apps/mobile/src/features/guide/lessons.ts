import type { GuideId } from '@crochet/pattern';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hand from 'lucide-react-native/icons/hand';
import Hash from 'lucide-react-native/icons/hash';
import Scissors from 'lucide-react-native/icons/scissors';

export const LESSON_IDS = ['holding', 'counting', 'reading', 'weaving'] as const;
export type LessonId = (typeof LESSON_IDS)[number];

interface Lesson {
  title: string;
  summary: string;
  icon: LucideIcon;
  sections: [heading: string, text: string][];
  nextEntryIds: GuideId[];
}

export const LESSONS: Record<LessonId, Lesson> = {
  holding: {
    title: 'Holding the hook and yarn',
    summary: 'New to crochet? Start here',
    icon: Hand,
    sections: [
      [
        'Start with easy materials',
        'Take a 5 mm hook and a smooth, pale, medium-weight yarn. Dark or fluffy yarn hides the stitches.',
      ],
      [
        'The hook',
        'Hold it in the hand that you write with, like a pencil or like a dinner knife. Either is right. Rest your thumb on the flat part of the handle, with the mouth of the hook facing you.',
      ],
      [
        'The yarn',
        'With your other hand, take the yarn around your little finger, under the next two fingers and over your index finger. It should slide through with a slight drag. Raise your index finger to take up the slack.',
      ],
      [
        'The work',
        'Pinch it just below the hook, between the thumb and middle finger of your yarn hand. Move them along every few stitches.',
      ],
      [
        'If it feels tight',
        'If you have to force the hook through, loosen the yarn, and slide each loop right onto the shaft. Drop your shoulders, and rest your hands when they tire.',
      ],
      [
        'Left-handed?',
        'You work from left to right. Turn on “I am left-handed” in the stitch guide, and every video and chart is mirrored for you.',
      ],
    ],
    nextEntryIds: ['slip-knot', 'chain'],
  },
  counting: {
    title: 'Counting stitches',
    summary: 'Keep your edges straight',
    icon: Hash,
    sections: [
      [
        'Count the Vs',
        'Look down on the top edge. Each V is one stitch, however tall the stitch is. The loop on your hook and the slip knot never count.',
      ],
      [
        'Turning chains',
        'A turning chain of 1 does not usually count as a stitch. A chain of 3 or more usually does, and a chain of 2 can go either way. The pattern says which, often in its notes.',
      ],
      [
        'Rounds',
        'Put a marker in the first stitch of each round and move it up as you go. The slip stitch that joins a round does not count.',
      ],
      ['Long rows', 'Place a marker every 20 stitches, so that you never have to count from the beginning again.'],
      [
        'When the number is wrong',
        'Check both ends of the row first. A piece that narrows has lost its first or last stitch. One that widens has a stitch in a turning chain that does not count, or at the base of one that does.',
      ],
    ],
    nextEntryIds: ['turning', 'joining-round'],
  },
  reading: {
    title: 'Reading a pattern',
    summary: 'Abbreviations, brackets and totals',
    icon: BookOpen,
    sections: [
      [
        'Check the terms first',
        'US and UK patterns use the same names for different stitches. A US single crochet (sc) is a UK double crochet (dc). If you see “sc”, the pattern is in US terms, as the examples here are. UK patterns may also say “miss” for skip, “yarn round hook” for yarn over, and “tension” for gauge.',
      ],
      [
        'Numbers',
        '“Sc 3” means one stitch in each of the next 3 stitches. “3 sc in next st” means 3 stitches in the same place.',
      ],
      [
        'Repeats',
        '“[Sc, inc] × 6” means work everything in the brackets 6 times in all. “*Sc, inc; repeat from * 5 more times” says the same thing.',
      ],
      [
        'Totals',
        'A number at the end, such as “(18)”, is how many stitches you should have after that row. It is there for checking, and is not worked.',
      ],
      [
        'Charts',
        'Each symbol is one stitch. Read rows from the bottom up, the first from right to left and the next back again. Read rounds from the centre outwards, anticlockwise. Left-handers go the opposite way in both.',
      ],
      ['When a row puzzles you', 'Paste it into Explain, in AI Studio, and tap any part of it.'],
    ],
    nextEntryIds: ['single-crochet', 'increase'],
  },
  weaving: {
    title: 'Weaving in ends',
    summary: 'A finish that survives the wash',
    icon: Scissors,
    sections: [
      [
        'Thread the tail',
        'You need a tail as long as your hand, and a blunt yarn needle. Work on the wrong side, in stitches of the same colour.',
      ],
      [
        'Go three ways',
        'Run the needle through the bases of about 6 stitches. Skip one strand and go back the other way, then change direction once more. The turns are what lock the tail.',
      ],
      ['Stretch, then trim', 'Stretch the fabric gently so that the tail settles, and cut it close to the surface.'],
      [
        'Toys',
        'Secure the tail under a stitch, push the needle right through the stuffing and out the other side. Pull, cut, and the end slips back inside.',
      ],
      [
        'A magic ring',
        'Sew the tail once around the ring, under the first round of stitches, and then back the other way.',
      ],
    ],
    nextEntryIds: ['fastening-off', 'changing-color'],
  },
};
