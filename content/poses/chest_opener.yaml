posture: sitting
chair: { z: -0.1 }
view: { turn: 20, tilt: 6, frame: upper }
start: { upperBack: { bend: 8 }, head: { bend: -5 }, shoulders: { back: -8 } }
end:
  upperBack: { bend: -12 }
  head: { bend: 6 }
  shoulders: { back: 18 }
  swell: { chest: 0.5 }
  arms: { upper: [1, -0.7, -0.2], forearm: [1, -0.4, -0.05], palm: forward up, curl: 0.08 }
arrows:
  - { follow: leftElbow, offset: [0.22, 0.14, 0] }
  - { follow: rightElbow, offset: [-0.22, 0.14, 0] }
  - { at: chest, push: up, offset: [0, -0.04, 0] }
mistake:
  region: lowBack
  view: { turn: 75, frame: trunk }
  guides: [spine]
  pose: { hips: { bend: 24 }, lowBack: { bend: -42 }, upperBack: { bend: 0 }, neck: { bend: 6 } }
