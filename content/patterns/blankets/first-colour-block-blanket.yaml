title: First Colour Block Blanket
description: A short row and a tall row take turns through four broad blocks of desert colour, with a tassel at each corner. Thick yarn makes every stitch easy to see, so it suits a first large project.
difficulty: beginner
access: free
published: 2026-01-12
yarn: { weight: 6, fiber: acrylic }
hookMm: 10
colors: { A: terracotta, B: blush, C: cream, D: ochre }
fit: blanket toddler or lapghan
stitchMultiple: { multiple: 1, offset: 0 }
notes:
  - The ch 1 or ch 2 at the start of a row does not count as a stitch. Put a marker in the first stitch of each row, so that you can find it when you come back.
  - To change colour, stop when two loops of the last stitch are left on the hook and pull the new yarn through them. Cut the old yarn, leaving a 15 cm tail.
  - Count your stitches every few rows to keep the sides straight.
  - To make a dc, yarn over, insert the hook and pull up a loop. Yarn over and pull through two loops, then yarn over and pull through the last two.
  - For another width, start with any number of chains. Each one adds about 1.5 cm.
pieces:
  - name: Blanket
    rows: |
      With A, ch 65.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (64)
      Row 2: Ch 2, dc in each st across, turn. (64)
      Row 3: Ch 1, sc in each st across, turn. (64)
      Rows 4-15: Repeat Rows 2-3. (64)
      Rows 16-31: With B, repeat Rows 2-3. (64)
      Rows 32-47: With C, repeat Rows 2-3. (64)
      Rows 48-61: With D, repeat Rows 2-3. (64)
    details:
      - { kind: tassel, color: C, lengthCm: 14, at: corners }
view: { pose: draped, zoom: 0.8, background: sky }
