title: Seated W
region: neck
easierVariantId: blade_squeeze
position: sitting
needs: [chair]
sides: none
reps: 8
holdSeconds: 3
moveSeconds: 4
durationSeconds: 75
steps:
  - Sit tall near the front of the chair, with your arms bent in a W.
  - Draw your elbows back and down, toward your back pockets.
  - Hold, then release.
cue: Elbows back and down
mistake: Shrugging toward the ears.
fix: Drop your shoulders first, then draw your elbows down.
helps: Builds the upper back, so your neck has less to do.
goGently: []
source: null # Model-drafted, and not checked against a source.
