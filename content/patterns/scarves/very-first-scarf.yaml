title: Your Very First Scarf
description: A chunky colour-block scarf for someone who has never held a hook. It uses only the chain and single crochet, and the thick yarn makes every stitch easy to see.
difficulty: beginner
access: free
published: 2026-10-05
yarn: { weight: 6, fiber: wool-blend }
hookMm: 9
colors: { A: mustard, B: cream, C: teal }
stitchMultiple: { multiple: 1, offset: 1 }
notions: [Scissors, Stitch marker or safety pin]
notes:
  - Choose smooth yarn labelled super chunky, or weight 6. The label says how many metres are in a ball. You need not match the gauge, because a scarf fits at any size.
  - Hold the hook in your writing hand, like a pencil or a table knife. Drape the yarn from the ball over your other forefinger, and pinch the work just below the hook with that thumb and middle finger.
  - In the rows, "ch" means chain, "sc" means single crochet and "st" means stitch. A, B and C are the three colours, and the number in brackets is how many stitches you should have at the end of the row.
  - The chain at the start of a row does not count as a stitch. Count your stitches after every row, because the last one is easy to miss.
  - To undo a mistake, take out the hook, pull the yarn gently until the mistake is gone, and put the hook back in the loop. Expect the first rows to be slow and uneven, and allow a few evenings.
  - For a wider scarf, start with any number of chains. You will have one stitch fewer than that.
pieces:
  - name: Scarf
    rows: |
      Begin with a slip knot. Make a loop 15 cm from the end of the mustard yarn, pull a fold of the yarn from the ball through it, put that fold on the hook and tighten it until it just slides.
      To make a chain, wrap the yarn over the hook from back to front and pull it through the loop on the hook. Keep it loose. Each chain looks like a V, and you never count the knot or the loop on the hook.
      With A, ch 14.
      To make a single crochet, push the hook into the middle of a chain, catch the yarn and pull up a loop. Catch the yarn again and pull it through both loops on the hook. Pass over the chain nearest the hook, and start in the one after it.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (13)
      To turn, flip the work over like the page of a book. From now on, push the hook under both strands of the V on top of each stitch. Clip the marker into the first stitch of every row, which is where the next row will end.
      Rows 2-14: Ch 1, sc in each st across, turn. (13)
      To change colour, go back to the last stitch of the row and undo its final pull, so that two loops are on the hook. Pull the new yarn through both, leaving a 15 cm tail, and cut the old yarn to the same length.
      Rows 15-18: With B, ch 1, sc in each st across, turn. (13)
      Rows 19-32: With C, ch 1, sc in each st across, turn. (13)
      Rows 33-36: With B, ch 1, sc in each st across, turn. (13)
      Rows 37-50: With A, ch 1, sc in each st across, turn. (13)
      Rows 51-54: With B, ch 1, sc in each st across, turn. (13)
      Rows 55-68: With C, ch 1, sc in each st across, turn. (13)
      Rows 69-72: With B, ch 1, sc in each st across, turn. (13)
      Rows 73-86: With A, ch 1, sc in each st across, turn. (13)
      Rows 87-90: With B, ch 1, sc in each st across, turn. (13)
      Rows 91-104: With C, ch 1, sc in each st across, turn. (13)
      Rows 105-108: With B, ch 1, sc in each st across, turn. (13)
      Rows 109-122: With A, ch 1, sc in each st across, turn. (13)
      Rows 123-126: With B, ch 1, sc in each st across, turn. (13)
      Rows 127-140: With C, ch 1, sc in each st across, turn. (13)
      To fasten off, cut the yarn 15 cm from the hook, pull the end all the way through the last loop and tighten it.
finishing:
  - Weave in all the ends. Thread each on the yarn needle, run it through the backs of six stitches of the same colour and back through three, then trim it.
view: { pose: looped }
