posture: sitting
view: { turn: 168, tilt: 8, frame: upper }
chair: { backrest: false }
guides: [blades]
start: { shoulders: { back: -6 } }
end: { shoulders: { back: 24 } }
arrows:
  - { at: leftBlade, push: [-1, 0, 0], offset: [0.22, 0, 0] }
  - { at: rightBlade, push: [1, 0, 0], offset: [-0.22, 0, 0] }
mistake:
  region: [ribs, neck]
  view: { turn: 88 }
  guides: [spine]
  pose: { hips: { bend: 22 }, lowBack: { bend: -28 }, upperBack: { bend: -10 }, neck: { bend: 18 }, head: { forward: 30, bend: -6 } }
  arrows: [{ at: ribs, push: forward }, { at: chin, push: forward }]
