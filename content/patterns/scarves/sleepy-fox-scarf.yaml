title: Sleepy Fox Scarf
description: A child’s scarf in the shape of a dozing fox, with a pointed face at one end and a white-tipped brush at the other. It is worked flat from tail to nose, and only the ears are sewn on.
difficulty: intermediate
access: pro
published: 2027-01-04
yarn: { weight: 4, fiber: merino wool }
hookMm: 5
colors: { A: orange, B: cream, C: charcoal }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Odd rows are the right side.
  - Wind a small second ball of B, so that each cheek has its own. Change colour on the last yarn over of the stitch before. In the tail, crochet over the resting yarn; in the face, drop it to the wrong side.
  - This is for a child of school age. Take it off for sleep and for climbing.
specialStitches:
  Hdc2tog: Yarn over and pull up a loop in the next stitch, do the same in the stitch after it, then yarn over and pull through all 5 loops.
pieces:
  - name: Scarf
    rows: |
      With B, ch 4.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
      Rows 2-9: Ch 1, 2 hdc in first st, hdc to last st, 2 hdc in last st, turn. (19)
      Row 10: Ch 1, [hdc 3 in B, hdc 1 in A] 4 times, hdc 3 in B, turn. (19)
      Row 11: Ch 1, hdc 1 in A, [hdc 1 in B, hdc 3 in A] 4 times, hdc 1 in B, hdc 1 in A, turn. (19)
      Rows 12-18: With A, ch 1, hdc in each st across, turn. (19)
      Rows 19-22: Ch 1, hdc2tog, hdc to last 2 sts, hdc2tog, turn. (11)
      Rows 23-26: Repeat Row 2. (19)
      Rows 27-125: Ch 1, hdc in each st across, turn. (19)
      Rows 126-129: Ch 1, inc, sc to last st, inc, turn. (27)
      Rows 130-134: Ch 1, sc in each st across, turn. (27)
      Row 135: Ch 1, sc 4 in B, sc 19 in A, sc 4 in B, turn. (27)
      Row 136: Ch 1, sc 7 in B, sc 13 in A, sc 7 in B, turn. (27)
      Row 137: Ch 1, sc 9 in B, sc 9 in A, sc 9 in B, turn. (27)
      Row 138: Ch 1, sc 10 in B, sc 7 in A, sc 10 in B, turn. (27)
      Row 139: Ch 1, dec in B, sc 8 in B, sc 7 in A, sc 8 in B, dec in B, turn. (25)
      Row 140: Ch 1, dec in B, sc 8 in B, sc 5 in A, sc 8 in B, dec in B, turn. (23)
      Row 141: Ch 1, dec in B, sc 7 in B, sc 5 in A, sc 7 in B, dec in B, turn. (21)
      Row 142: Ch 1, dec in B, sc 6 in B, sc 5 in A, sc 6 in B, dec in B, turn. (19)
      Row 143: Ch 1, dec in B, sc 6 in B, sc 3 in A, sc 6 in B, dec in B, turn. (17)
      Row 144: Ch 1, dec in B, sc 5 in B, sc 3 in A, sc 5 in B, dec in B, turn. (15)
      Row 145: Ch 1, dec in B, sc 4 in B, sc 3 in A, sc 4 in B, dec in B, turn. (13)
      Row 146: Ch 1, dec in B, sc 3 in B, sc 3 in A, sc 3 in B, dec in B, turn. (11)
      Row 147: Ch 1, dec in B, sc 2 in B, sc 3 in A, sc 2 in B, dec in B, turn. (9)
      Row 148: Ch 1, dec in B, sc 1 in B, sc 3 in A, sc 1 in B, dec in B, turn. (7)
      Row 149: With C, ch 1, dec, sc 3, dec, turn. (5)
      Row 150: Ch 1, dec, sc, dec, turn. (3)
      Row 151: Ch 1, sc3tog. (1)
    details:
      - {
          kind: embroidery,
          name: closed eyes,
          shape: happyEye,
          size: 4,
          color: C,
          at: { row: 139, apart: 14 },
          note: Each curve bows towards the nose.,
        }
  - name: Ear
    rows: |
      With C, ch 10.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (9)
      Row 2: Ch 1, sc in each st across, turn. (9)
      Rows 3-9: Ch 1, dec, sc in each st across, turn. (2)
      Row 10: Ch 1, dec. (1)
    attach:
      {
        to: Scarf,
        at: { row: 128, apart: 16 },
        note: First turn the scarf so that the nose is at the top. The ear tips point back towards the tail.,
      }
    direction: [0.3, -1, 0.25]
view: { pose: looped, azimuth: 15, background: sage }
