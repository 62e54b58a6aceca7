posture: onBack
view: { turn: -88, tilt: 6, frame: head }
end: { head: { bend: 3 } }
glow: nape
arrows: [{ at: forehead, push: down, offset: [0, 0.08, 0] }]
mistake:
  region: neck
  pose: { upperBack: { bend: -6 }, head: { bend: -31 }, keep: { neck.bend: [head, y, 0.117] } }
  arrows: [{ follow: chin }]
