title: Your Very First Scarf
description: A chunky colour-block scarf for someone who has never held a hook. It uses only the chain and single crochet, and the thick yarn makes every stitch easy to see.
difficulty: beginner
access: free
published: 2026-10-05
yarn: { weight: 6, fiber: wool-blend }
hookMm: 9
colors: { A: mustard, B: cream, C: teal }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - Begin with a slip knot on the hook. To make a chain, wrap the yarn over the hook from back to front and pull it through the loop.
  - To make a single crochet, push the hook under both strands at the top of a stitch, catch the yarn and pull up a loop, then catch the yarn again and pull it through both loops.
  - The chain at the start of a row does not count as a stitch. Count your stitches after every row, because the last one is easy to miss.
  - To change colour, finish the last stitch of the row with the new yarn, and cut the old yarn with a 15 cm tail.
pieces:
  - name: Scarf
    rows: |
      With A, ch 14.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (13)
      Rows 2-14: Ch 1, sc in each st across, turn. (13)
      Rows 15-18: With B, ch 1, sc in each st across, turn. (13)
      Rows 19-32: With C, ch 1, sc in each st across, turn. (13)
      Rows 33-36: With B, ch 1, sc in each st across, turn. (13)
      Rows 37-50: With A, ch 1, sc in each st across, turn. (13)
      Rows 51-140: Repeat Rows 15-50. (13)
finishing:
  - To weave in an end, thread it on the yarn needle, run it through the backs of six stitches of the same colour and back through three, then trim it.
view: { pose: looped }
