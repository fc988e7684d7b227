title: Ladybird Pocket Money Purse
description: A round red purse with black spots, a smiling face and two knotted antennae. A press stud inside the top keeps the coins in.
difficulty: beginner
access: pro
published: 2026-05-18
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: red, B: black, C: white }
notions: [Sew-on press stud, Sewing needle and thread]
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a sl st in its first stitch.
  - Each round of a shell adds stitches evenly, so it should lie flat. If it cups, try a larger hook. The purse is for children over three.
pieces:
  - name: Shell
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
      Rnd 8: With B, ch 1, [sc 8, inc] 7 times, join. (70)
    shape: pouch
    depth: 0.3
    details:
      - {
          kind: embroidery,
          name: wing line,
          color: B,
          shape: [[[0, 5], [0, 0], [0, -5], [0, -10]]],
          at: center,
          note: 'It runs straight down from the head, through the front only.',
        }
  - name: Head
    rows: |
      Rnd 1: With B, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, 2 sc in each st around, join. (12)
      Rnd 3: Ch 1, [sc, 2 sc in next st] 6 times, join. (18)
      Rnd 4: Ch 1, [sc, 2 sc in next st, sc] 6 times, join. (24)
      Rnd 5: Ch 1, [sc 3, 2 sc in next st] 6 times, join. (30)
    attach: { to: Shell, by: face, at: { landmark: center, rise: 8 }, note: Sew through the front shell only. }
    details:
      - { kind: embroidery, name: eyes, shape: oval, size: 1.3, color: C, at: { landmark: center, apart: 4, rise: 1 } }
      - { kind: embroidery, name: mouth, shape: smile, size: 3, color: C, at: { landmark: center, rise: -2 } }
      - {
          kind: cord,
          name: antennae,
          color: B,
          lengthCm: 3,
          tip: knot,
          direction: [0.5, 1, 0],
          at: { landmark: center, apart: 3, rise: 4 },
        }
  - name: Spot
    rows: |
      Rnd 1: With B, ch 1, 6 sc in a magic ring, join. (6)
    attach:
      {
        to: Shell,
        by: face,
        at:
          [
            { landmark: center, apart: 12, rise: 1 },
            { landmark: center, apart: 5, rise: -1 },
            { landmark: center, apart: 8, rise: -5 },
          ],
        note: Sew through the front shell only.,
      }
finishing:
  - Sew the halves of the press stud inside the opening, behind the head.
view: { pose: standing, azimuth: 10, background: sage }
