# Dealt in this order, one a day. A tip with no trigger or region is for everyone.
tips:
  - text: Some days will feel better than others. Look at how the week went, not at a single day.
  - text: Mild discomfort while you move is common. If pain turns sharp or keeps climbing, tap "It hurts".
  - text: A short walk counts. Five easy minutes is a good start on a sore day.
  - text: Stop and get medical advice if you notice new numbness, weakness, dizziness, or pain spreading down a limb.
  - text: Tie your session to something you already do, such as your morning drink or getting home.
  - text: New exercise can leave you a little achy. It should settle within a day. If it doesn't, do less next time.
  - text: In bed, try a pillow between your knees on your side, or under them on your back.
    region: low_back
  - text: A good pillow keeps your head about level with your spine. A folded towel can fine-tune its height.
    region: neck
  - text: Resting in bed for long tends to make stiffness worse. Gentle movement is usually kinder.
  - text: Keep breathing as you hold a position. If you can't talk, ease off a little.
  - text: A warm pack for 15 minutes can make moving easier. Wrap it in a towel, and don't sleep on it.
  - text: There is no perfect posture. Changing position often matters more than holding the right one.
  - text: On a good day, stop while you still feel fine. Doing a bit every day beats doing it all at once.
  - text: Poor sleep can turn pain up. A regular bedtime is a small thing that may help.
  - text: To get up from the floor, roll onto your side, come onto hands and knees, and use a chair.
  - text: A flare-up is unpleasant, but it doesn't wipe out your work. Go smaller and slower for a few days.
  - text: To get out of a car, swing both legs out first, then lean forward and stand.
    region: low_back
  - text: Check your jaw and shoulders now and then. If they have crept tight, breathe out and let them go.
    region: neck
  - text: Stress can tighten muscles and sharpen pain. Three slow breaths out are always within reach.
  - text: Slow movements give you time to notice what feels fine. There is no prize for finishing early.
  - text: Split big jobs into short spells. Ten minutes of cleaning, then a change, is easier than an hour.
  - text: Notice what you can do, as well as how much it hurts. Easier stairs or a longer walk count as progress.
  - text: Choosing the easier version is a skill. It keeps you moving on the days when that is hardest.
  - text: Share the shopping between two bags, and carry them close to your body.
  - text: If pain wakes you every night, or is getting steadily worse, talk to a doctor.
  - text: Keep up the things you enjoy, even in a smaller way. A good afternoon is good for pain, too.
  - text: Build up one thing at a time. Go a little longer or a little harder, but not both at once.
  - text: Think about what you'd like to keep doing. A few moves, two or three times a week, is a fine habit.
  - text: Painless clicks and creaks are common when joints move. On their own they are rarely a worry.
  - text: Company helps. Ask someone to join you for a walk, or for today's session.
  - text: Pick two moves that feel good, and remember them. They are your first step on a stiff day.
  - text: "Walking, swimming, cycling or dancing: the best exercise is the one you'll want to do again."
  - text: Get up about every half hour. Even one minute on your feet makes a change.
    trigger: sitting
  - text: Take phone calls standing up, or walking around the room.
    trigger: sitting
  - text: Try a rolled towel behind your lower back. Keep it only if it feels better.
    trigger: sitting
    region: low_back
  - text: Put the top of your screen at about eye level. A pile of books will do for a laptop.
    trigger: sitting
    region: neck
  - text: On a long drive, plan a short stop each hour and walk a little.
    trigger: sitting
  - text: "Fidgeting is fine. Lean back, sit forward, shift about: your next position is the best one."
    trigger: sitting
  - text: Rest your forearms on the desk or the armrests, so that your shoulders can let go.
    trigger: sitting
    region: neck
  - text: Use a small glass for water. Refilling it gets you out of the chair.
    trigger: sitting
  - text: Bending is a normal movement. Build it back little by little, in a range that feels manageable.
    trigger: bending
  - text: To pick something up, get close to it, then bend your hips and knees together.
    trigger: bending
    region: low_back
  - text: Bring your phone or book up toward your eyes now and then, to give your neck a change.
    trigger: bending
    region: neck
  - text: Raise the job. Put the laundry basket or the shopping on a chair before you unpack it.
    trigger: bending
  - text: Putting on shoes may be easier sitting down, or with your foot on a step.
    trigger: bending
    region: low_back
  - text: Breathe out as you bend. Holding your breath and bracing hard can make it feel worse.
    trigger: bending
  - text: For low jobs such as weeding, kneel on a cushion and stand up every few minutes.
    trigger: bending
  - text: At the sink, rest one hand on the edge and let it take some of your weight.
    trigger: bending
  - text: Before you get up, spend a minute swaying your knees and rolling your head gently.
    trigger: morning_stiffness
  - text: To get out of bed, roll onto your side, lower your legs and push up with your arms.
    trigger: morning_stiffness
  - text: A warm shower and a walk around the home can take the edge off morning stiffness.
    trigger: morning_stiffness
  - text: If mornings are hard, do your session later in the day. It counts just the same.
    trigger: morning_stiffness
  - text: If stiffness lasts well over half an hour on most mornings, mention it to a doctor.
    trigger: morning_stiffness
  - text: Leave deep bending and heavy lifting until you have been up for an hour or two.
    trigger: morning_stiffness
    region: low_back
  - text: If you wake with a stiff neck after sleeping face down, try your side or your back.
    trigger: morning_stiffness
    region: neck
  - text: Lay out your clothes at waist height the night before, for an easier start.
    trigger: morning_stiffness
  - text: When you have to stand, shift from foot to foot and keep your knees soft.
    trigger: standing
  - text: At the counter or the ironing board, rest one foot on a low step, and swap now and then.
    trigger: standing
    region: low_back
  - text: Sit down for a minute before the ache builds, not after.
    trigger: standing
  - text: Walking is often easier than standing still. While you wait, take a few steps.
    trigger: standing
  - text: On days with a lot of standing, wear the shoes that feel most comfortable.
    trigger: standing
  - text: If you stand to work, raise the task so that you don't have to look down for long.
    trigger: standing
    region: neck
  - text: After a long spell on your feet, lie down for a few minutes with your calves on a chair.
    trigger: standing
    region: low_back
  - text: A high stool lets you perch through long jobs in the kitchen.
    trigger: standing
