posture: bridging
view: { turn: 100, tilt: 10 }
guides: [spine]
via: [{ hips: { y: 0.285 }, upperBack: { bend: 10 } }]
end:
  hips: { y: 0.285 }
  upperBack: { bend: 10 }
  leftLeg: { move: [0, 0.15, 0], toes: [0.05, -0.1, 1] }
glow: buttocks
arrows: [{ at: leftFoot, push: up, offset: [0, 0.1, 0.17] }]
mistake:
  region: [hips, buttocks]
  via: [{ hips: { y: 0.285, twist: 0 }, lowBack: { twist: 0, bend: 0 }, upperBack: { bend: 10, twist: 0 }, wrong: 0 }]
  pose: { hips: { y: 0.185, twist: 16 }, lowBack: { twist: -12, bend: 8 }, upperBack: { bend: 4, twist: -4 } }
