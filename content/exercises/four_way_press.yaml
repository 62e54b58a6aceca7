title: Four-way head press
region: neck
easierVariantId: fingertip_press
position: sitting
needs: [chair]
sides: none
reps: null
holdSeconds: 72
moveSeconds: 0
durationSeconds: 90
steps:
  - Sit tall and put a palm on your forehead.
  - Press your head into it for one slow breath, at a third of your strength. Nothing moves.
  - Do the same at the back of your head and on each side, then go round once more.
cue: "Press lightly: front, back, each side"
mistake: Pushing so hard that the head moves.
fix: Press more lightly, so that your hand and head stay still.
helps: Strengthens the neck all round without moving it.
goGently: [morning_stiffness]
source: null # Model-drafted, and not checked against a source.
