posture: sitting
view: { turn: 62, tilt: 5, frame: upper }
start: { shoulders: { back: -8 } }
via:
  - { shoulders: { up: 0.035, back: -12 } }
  - { shoulders: { up: 0.055, back: 4 } }
end: { shoulders: { up: 0.03, back: 22 } }
back: [{ shoulders: { up: -0.008, back: 16 } }, { shoulders: { up: -0.008, back: 0 } }]
arrows: [{ follow: leftShoulder }]
mistake:
  region: neck
  view: { turn: 80, frame: head }
  pose: { upperBack: { bend: 6 }, head: { forward: 34, bend: -12 } }
  arrows: [{ at: chin, push: forward }]
