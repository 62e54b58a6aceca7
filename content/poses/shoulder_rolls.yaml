posture: sitting
view: { turn: 66, tilt: 5, frame: head }
# Eight points on a circle.
start: { shoulders: { up: 0, back: -7 } }
via:
  - { shoulders: { up: 0.024, back: -12 } }
  - { shoulders: { up: 0.048, back: -7 } }
  - { shoulders: { up: 0.058, back: 4 } }
  - { shoulders: { up: 0.048, back: 15 } }
end: { shoulders: { up: 0.024, back: 20 } }
back:
  - { shoulders: { up: 0, back: 15 } }
  - { shoulders: { up: -0.01, back: 4 } }
arrows: [{ follow: leftShoulder, offset: [0, 0.04, -0.22] }]
mistake:
  region: neck
  view: { turn: 80 }
  pose: { upperBack: { bend: 6 }, head: { forward: 34, bend: -12 } }
  arrows: [{ at: chin, push: forward }]
