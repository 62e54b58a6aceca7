title: Side neck stretch
region: neck
easierVariantId: side_tilt
position: sitting
needs: [chair]
sides: each
reps: 2
holdSeconds: 13
moveSeconds: 4
durationSeconds: 90
steps:
  - Sit tall and hold the edge of the seat with one hand.
  - Tilt your head away from that hand until you feel a mild stretch.
  - Breathe there, then come up slowly.
cue: Tilt away from your holding hand
mistake: Pulling the head with the free hand.
fix: Leave your free hand in your lap. The weight of your head is enough.
helps: Eases the tight line from your neck to your shoulder.
goGently: [morning_stiffness]
source: null # Model-drafted, and not checked against a source.
