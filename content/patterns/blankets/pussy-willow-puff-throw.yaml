title: Pussy Willow Puff Throw
description: Lines of soft, pale puffs stand out like catkins from bands of plain half double crochet. The puff rows come in pairs, with restful rows between them.
difficulty: easy
access: pro
published: 2026-03-02
yarn: { weight: 5, fiber: alpaca-blend }
hookMm: 8
colors: { A: moss, B: cream }
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - Pull every loop of a puff up to the height of a dc, so that the hook slides through them all at once.
  - Each row of B ends at the far edge from A, so cut the yarn at every colour change.
pieces:
  - name: Throw
    rows: |
      With A, ch 113.
      Row 1 (RS): Hdc in 3rd ch from hook and in each ch across, turn. (111)
      Rows 2-4: Ch 2, hdc in each st across, turn. (111)
      Row 5: With B, ch 2, dc in first st, puff in next st, [ch 1, skip 1 st, puff in next st] 54 times, dc in last st, turn. (57 sts, 54 ch)
      Row 6: With A, ch 2, hdc in each st and ch across, turn. (111)
      Rows 7-8: Repeat Rows 5-6. (111)
      Rows 9-12: With A, repeat Row 2. (111)
      Rows 13-92: Repeat Rows 5-12. (111)
    details:
      - { kind: tassel, color: B, lengthCm: 12, at: corners }
view: { pose: draped, zoom: 0.88, background: butter }
