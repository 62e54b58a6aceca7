posture: sitting
view: { turn: 40, tilt: 5, frame: upper }
via: [{ rightArm: handRising }]
end: { rightArm: palmOnForehead }
glow: throat
arrows: [{ at: forehead, push: forward }]
then:
  - via: [{ leftArm: handRising }, { leftArm: handPassingEar }]
    end: { leftArm: palmBehindHead }
    glow: nape
    arrows: [{ at: backOfHead, push: back }]
  - via: [{ leftArm: handRising }]
    end: { leftArm: palmBesideHead }
    glow: leftNeckSide
    arrows: [{ at: leftTemple, push: [1, 0, 0] }]
  - via: [{ rightArm: handRising }]
    end: { rightArm: palmBesideHead }
    glow: rightNeckSide
    arrows: [{ at: rightTemple, push: [-1, 0, 0] }]
mistake:
  region: neck
  view: { turn: 80, frame: head }
  pose: { neck: { bend: 24 }, head: { bend: 12 } }
