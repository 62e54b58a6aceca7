title: Lying press-up
region: low_back
easierVariantId: prone_on_elbows
position: face_down
needs: []
sides: none
reps: 7
holdSeconds: 2
moveSeconds: 4
durationSeconds: 60
steps:
  - Lie face down with your hands under your shoulders.
  - Press your chest up as far as is comfortable. Your hips stay down.
  - Pause, then lower slowly.
cue: Chest up, hips heavy
mistake: The hips lift off the floor with the chest.
fix: Relax your buttocks and press up less, so your hips stay down.
helps: Bends the back the other way after hours of sitting or stooping.
goGently: [standing]
source: null # Model-drafted, and not checked against a source.
