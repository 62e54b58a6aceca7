posture: perched
thumbnail: 0.65
start: { arms: { move: [0, -0.04, 0] } }
via:
  - { hips: { y: 0.54, z: 0.01, bend: 32 }, neck: { bend: -8 }, head: { bend: -8 }, arms: { move: [0, -0.03, 0], elbow: [0.8, 1, -0.1] } }
  - { hips: { y: 0.69, z: 0.11, bend: 42 }, neck: { bend: -10 }, head: { bend: -10 } }
end:
  hips: { y: 0.9, z: 0.3 }
  arms: { at: [0.06, -0.06, 0.09], elbow: [0.6, 0.2, -1] }
  touching: []
arrows: [{ follow: hips, offset: [0, 0.1, 0.62] }]
mistake:
  replay: true
  region: feet
  start: { legs: { at: [0.11, 0.072, 0.62] } }
  via: []
  seconds: 1.2
  pose:
    hips: { y: 0.57, z: 0.04, bend: 30 }
    lowBack: { bend: 24 }
    upperBack: { bend: 18 }
    neck: { bend: -16 }
    shoulders: { up: 0.03 }
    arms: { use: onThigh, move: [0, -0.07, 0], elbow: [1, 1, 0.2] }
    legs: { at: [0.11, 0.072, 0.62] }
