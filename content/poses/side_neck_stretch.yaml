posture: sitting
view: { turn: 12, tilt: 6, frame: upper }
start: { leftArm: holdingSeat }
end: { neck: { side: -26 }, head: { side: -10 }, leftShoulder: { up: -0.012 } }
glow: leftNeckSide
arrows: [{ follow: crown }]
mistake:
  region: [leftNeckSide, rightHand]
  via:
    - { rightArm: handRising }
    - { rightArm: { on: head, at: [0.06, 0.16, 0.04], elbow: [1, 0.3, 0.2], fingers: [-1, -0.15, 0], palm: down, curl: 0.4 } }
  seconds: 2.5
  pose:
    neck: { side: -37 }
    head: { side: -17 }
    rightArm: { on: head, at: [0.06, 0.16, 0.04], elbow: [1, 0.3, 0.2], fingers: [-1, -0.15, 0], palm: down, curl: 0.4 }
  replay: true
