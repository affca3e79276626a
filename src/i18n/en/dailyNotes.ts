export const dailyNotes = {
  title: 'Today’s note',
  notes: {
    breedingDay:
      'The count starts today. If she is covered again in this season, add that date too, and the window will follow the last one.',
    ovulationDate:
      'If your vet scanned her for ovulation, add its date to the breeding’s note. Scans are timed from it.',
    bookFirstScan:
      'Book the first scan now, for 14–16 days after ovulation. Vets’ diaries fill quickly in the breeding season.',
    earlyDischarge:
      'Take a look under her tail. A cloudy or smelly discharge after breeding is worth a call to the vet today.',
    coveringPapers:
      'Put the covering or insemination papers with her passport. The studbook will ask for them next year.',
    steadyRoutine:
      'The same field, the same friends and the same feed: a quiet routine is the best care in these first weeks.',
    reachesUterus:
      'If she has conceived, the embryo reaches the uterus about now. It is still far too small for a scan to find.',
    earlyMedicines:
      'Organs form in the first 60 days. Ask your vet before giving any medicine, wormer or vaccine.',
    earlyFeed:
      'She does not need to eat for two yet. Unless she is nursing or working, her usual ration is enough.',
    earlyWork:
      'A fit mare can usually stay in the light work she knows. Avoid hard efforts, above all in the heat.',
    mobileEmbryo:
      'At this age an embryo wanders all over the uterus. That is how her body learns that she is in foal.',
    twinHistory: 'Has she ever had twins or a double ovulation? Tell your vet before the scan.',
    scanPreparation:
      'For the scan, have her passport, a helper and a safe, shaded spot ready, so that the screen is easy to read.',
    firstScan:
      'The days for the first scan begin. Vets count from ovulation, so yours may choose a day or two later.',
    scanImage:
      'On a scan, a pregnancy now looks like a small black circle. That is the fluid around the embryo.',
    twinTiming:
      'Twins are easiest to deal with while the embryos still move. If no scan is booked, ring your vet today.',
    embryoSettles:
      'About now the embryo stops travelling and settles at the base of one horn of the uterus.',
    returnToSeason:
      'A mare who has not conceived usually comes back into season around now. Watch her over the next few days.',
    emptyScan:
      'Many mares need more than one cycle. If she is bred again, add the new date and the whole plan moves with it.',
    noSeason:
      'No sign of a season is hopeful, but it is not proof. Only your vet can confirm that she is in foal.',
    bookHeartbeatScan:
      'Ask about a second scan on days 25–30. It shows whether the embryo is alive and growing.',
    foalAtFoot:
      'If she has a foal at foot, feed her for the milk. It takes far more out of her than the new pregnancy does.',
    baselineTemperature:
      'Log her temperature on a few quiet days. Knowing what is normal for her makes a fever easier to spot.',
    heartForms:
      'The heart is one of the first organs to work. It starts to beat while the embryo is only millimetres long.',
    heartbeat: 'From about now a scan can show the heartbeat, as a tiny, fast flicker.',
    scanPicture: 'Ask your vet for a picture of the scan. It is your foal’s very first portrait.',
    secondTwinCheck:
      'One twin can hide behind the other. A second look before day 35 leaves your vet the most options.',
    limbBuds:
      'Four small buds are appearing. In less than a year they will be legs that stand within an hour of birth.',
    conditionScore:
      'Run a hand over her ribs. Easy to feel but not to see is about right: 5–6 on the scale of 9.',
    firstMonth:
      'Nearly a month has gone by, and the embryo is about a centimetre long. Most of the growing comes much later.',
    bookThirdScan:
      'Book the check for around day 45. It confirms that the pregnancy has come through its most fragile weeks.',
    earlyLoss:
      'An early loss often shows no outward sign, which is why vets scan more than once. Report any season or discharge.',
    travel:
      'If she has to travel home from the stud, agree the timing with your vet, and plan stops for water.',
    newArrivals:
      'Keep new arrivals away from her for their first weeks, with their own buckets and tools.',
    placentaForms:
      'The placenta is starting to form. In time it will line almost the whole uterus.',
    water:
      'Check her trough and her salt lick. Clean water at all times matters as much as any feed.',
    cleanHay:
      'Smell each new bale. Mouldy hay or spoiled haylage has no place in a broodmare’s ration.',
    insurance:
      'Reread the stud’s terms. Some ask for a vet’s certificate of pregnancy by a set date.',
    fetus:
      'Around day 40 the embryo becomes a fetus. The main organs are laid down, and from here they grow and mature.',
    firstPhoto:
      'Photograph her from the side today. Use the same spot each month, and you will see the change.',
    vetPlan: 'Write down your questions for the next visit: vaccinations, worming, work and feed.',
    thirdScan:
      'These are the days for another pregnancy check. Once it is passed, a loss becomes less likely.',
    studUpdate:
      'Let the stallion’s owner know the result of the scan. They need it for their breeding records.',
    wormingPlan:
      'Worm by egg counts and your vet’s advice, and only with a product licensed for mares in foal.',
    tinyHooves: 'Tiny hooves take shape this month, on a fetus that would fit in your palm.',
    sexing:
      'Colt or filly? From about day 60 an experienced vet may be able to tell by scan. Ask ahead, as the timing is tight.',
    farrier: 'Keep the farrier coming every 6–8 weeks. A repeating reminder saves counting.',
    ehvPlan:
      'Ask which herpesvirus vaccine your vet uses. Months 5, 7 and 9 are usual, but some schedules start earlier.',
    turnout: 'Daily turnout with calm company keeps her fit and her gut moving.',
    horseShape:
      'By the end of this month the fetus looks like a miniature horse, about as long as your hand.',
    noBelly:
      'Nothing to see yet is just as it should be. A rounder belly at this stage is grass rather than foal.',
    teeth:
      'If she drops food or chews slowly, have her teeth checked. Say that she is in foal before any sedation.',
    paddockCheck: 'Walk her field today. Look for loose wire, holes and poisonous plants.',
    activeFetus:
      'The fetus has plenty of room and turns over often, though you cannot see it from outside yet.',
    placentaGrows:
      'The placenta is gradually taking over from her ovaries in making the hormones that keep her in foal.',
    hayStock:
      'Set aside your best hay for her last three months and for nursing, when she will need it most.',
    weaning:
      'If she is still nursing a foal, plan the weaning so that she has time to regain condition before the next one.',
    weighTape:
      'Use a weigh tape once a month and log the result. A slow change is easy to miss when you see her daily.',
    firstEhv:
      'Month 5 usually brings the first herpesvirus vaccination. Check that it is booked or done.',
    midCheck:
      'Many breeders have the pregnancy confirmed again in month 5. The stud fee may depend on it.',
    gradualFeed:
      'Her needs start to rise from month 5, but only gently. Let her condition decide, and change feed slowly.',
    lighterWork: 'If she is still ridden, keep it easy, and agree with your vet when to stop.',
    hayAnalysis:
      'A hay analysis shows what her forage lacks, so that you buy only the feed she needs.',
    youngstock:
      'Keep her apart from youngsters and horses that travel to shows. They are the likeliest to bring herpesvirus home.',
    batchNumber:
      'After each vaccination, tick it off in the Timeline with the vaccine and batch. It then appears in her pregnancy record.',
    firstHairs:
      'The first fine hairs have appeared, on the muzzle and around the eyes. The coat comes much later.',
    bellyShows:
      'Some mares begin to show now, and others hide it for months. Her shape says little about the foal’s size.',
    saddleFit:
      'As her shape changes, so does the fit of her saddle and girth. If she objects to them, believe her.',
    balancer:
      'A good doer may need no hard feed at all. A stud balancer gives her the minerals without the calories.',
    coldWeather:
      'In cold or wet weather, give more hay before more hard feed, and make sure she has shelter.',
    secondEhv:
      'The second herpesvirus dose usually falls in month 7. Protection is short-lived, so keep to the date.',
    movement:
      'Watch her flank while she eats or drinks, and you may see a kick. Quiet spells are normal too.',
    udderBaseline:
      'Get to know how her udder looks while it is still small. You will then notice an early change.',
    rugFit: 'If she wears a rug, let the straps out as she grows, and look underneath for rubs.',
    chooseFoalingSite:
      'Will she foal at home or at a stud? Places go early, and she should move 4–6 weeks ahead.',
    maneAndTail:
      'The mane and tail are starting to grow, and the foal is gaining weight faster each week.',
    earlyUdder:
      'Her udder should still be quiet. If it grows or drips before day 270, call your vet: it can mean placentitis or twins.',
    fescue:
      'Ask your vet whether tall fescue is a risk where you live. If so, keep her off it, as grass and as hay, from day 250.',
    rotavirus:
      'On large studs, mares may be vaccinated against rotavirus in months 8, 9 and 10. Ask whether she needs it.',
    lateDischarge:
      'Look under her tail when you groom her. Any discharge, or tail hair stuck together, is a reason to call the vet.',
    thirdEhv:
      'The last of the three usual herpesvirus doses belongs in month 9. Check that it is booked or done.',
    growthSpurt:
      'The foal puts on more than half of its birth weight in the last three months. Her ration should rise with it.',
    minerals:
      'The foal is storing copper and other trace minerals for its first months. Stud feed or a balancer supplies them.',
    smallMeals:
      'The foal leaves her gut less room. Several small meals suit her better than one large one.',
    udderHandling:
      'Gently get her used to a hand on her flank and udder. It helps with milk tests, and with the foal’s first drink.',
    previousGestation:
      'If she has foaled before, look up how long she carried. Mares tend to follow their own pattern.',
    coatComplete:
      'The foal’s coat is nearly complete, but its lungs are not ready. Every week inside still counts.',
    watchRota: 'The watch can last for weeks. Ask now who could share the nights with you.',
    lastTrim: 'Plan a hoof trim before her last month, while standing on three legs is still easy.',
    lateColic:
      'A kick from the foal can make her flinch. Pain that lasts, rolling or sweating needs the vet at once.',
    camera: 'If you will use a camera or a foaling alarm, set it up now and try it in the dark.',
    bookBoosters:
      'Book her boosters for around days 298–312, so that the antibodies reach her colostrum in time.',
    startChecklist:
      'Her window opens in five weeks. The foaling checklist in Guides spreads the work over them.',
    slowUdder:
      'Slow udder growth can be normal by now. Fast filling or dripping milk is not, so call your vet if you see it.',
    orderMilkTest:
      'Order a milk calcium test and distilled water, so that they are here by day 310.',
    colostrumSource:
      'Ask your vet or a nearby stud where you could get frozen colostrum in the middle of the night.',
    bellySwelling:
      'A little soft swelling under the belly is common and eases with walking. If it is large, hot or painful, call your vet.',
    transport:
      'Could you get her to a clinic tonight? Check the trailer’s tyres and lights, and know the way.',
    gentleExercise:
      'She may be slow, but she still needs to move. Daytime turnout is good for her legs and her gut.',
    nightNumber:
      'Tell your vet when her window opens, and check which number is answered at night.',
    orderStraw:
      'Order clean straw for the foaling box. Shavings stick to a wet foal and get into its nose.',
    maidenMare:
      'A mare having her first foal may give little warning. Her udder can fill in just a day or two.',
    readRedBag:
      'Read the guides to the birth and to red bag now, and show them to your helpers. On the night there is no time.',
    moveToSite:
      'If she will foal somewhere else, move her now. Her colostrum needs time to match the germs there.',
    boosters:
      'This is the time for her pre-foaling boosters. The foal is born without antibodies and gets them from her first milk.',
    tryFoalingMode:
      'Day 300. Open Foaling mode once in daylight, so that you know it before you need it.',
    lateWorming:
      'Ask your vet whether she needs worming before foaling. On a good programme, she may not.',
    caslick:
      'If her vulva was stitched (a Caslick), book the vet to open it before her window starts.',
    prepareBox:
      'Scrub and disinfect the foaling box. Then check it at foal height for gaps, hooks and sharp edges.',
    packKit: 'Pack the foaling kit in one lidded box by the stable door, with the scissors on top.',
    eveningCheck:
      'Look at her udder at the same time each evening and log it. The trend tells you more than one look.',
    prematureSigns:
      'Wax, white milk or high calcium before day 320 is early. Call your vet if you see any of them.',
    testNotification:
      'Stand in the stable, send yourself a test notification and check that you have signal for a call.',
    udderPhoto:
      'A photo of the udder from the same angle every few days makes small changes easy to see.',
    startMilkTests:
      'Milk testing can start once a few drops come easily. Test in the evening, with clean hands.',
    dilution:
      'For calcium, mix 1 part milk with 6 parts distilled water. Undiluted milk reads about seven times too high.',
    noFluid: 'No fluid yet? That is common. Do not force it, and try again in a day or two.',
    udderFills:
      'The udder usually fills 2–4 weeks before foaling. At first it may go down again while she is out walking.',
    milkColour:
      'The fluid tends to go from clear to yellow and sticky, then cloudy and white. Log its look with each test.',
    phStrips:
      'Test pH on undiluted milk. A fall to 6.4 or below points to foaling soon, but a higher value promises nothing.',
    tailHead:
      'Press gently on each side of her tail head. It softens and sinks as foaling gets nearer.',
    oneTwoThree:
      'Remember 1-2-3: standing within 1 hour, nursing within 2, and the placenta out within 3.',
    windowEve:
      'Her window opens tomorrow. Go through the checklist once more: the box, the kit and your phone.',
    windowOpens:
      'Her window is open. Few mares foal this early, but from now on look in on her last thing every night.',
    calciumThreshold:
      'Once her milk calcium reaches 200 ppm, foaling is more likely within 24–72 hours. Watch from that night on.',
    teatsFill: 'The teats themselves usually fill last, about 4–6 days before foaling.',
    wax: 'Beads of wax on the teats often come 1–4 days before the foal. Some mares never wax at all.',
    nightFoaling:
      'Most mares foal at night, when the yard is quiet. Keep the light low and your checks silent.',
    firstStage:
      'Labour starts with pacing, sweating and lying down. If that goes on for 2 hours with no progress, call your vet.',
    watersBreak:
      'When her waters break, start the timer in Foaling mode. If the foal is not out in 20 minutes, call your vet.',
    presentation:
      'What you want to see: a pale sac, two front feet with the soles down, then the nose. For anything else, call at once.',
    redBag:
      'A dark red, velvety bag in place of the pale sac is an emergency. Know where your scissors are.',
    drippingMilk:
      'If milk runs down her legs, she is losing colostrum. Tell your vet before the foal arrives.',
    lowCalcium:
      'A low calcium reading covers one day at most. If she looks ready, trust her over the test.',
    cord: 'After the birth, let them both lie. The cord breaks by itself when one of them gets up, so do not cut it.',
    placenta:
      'Never pull the placenta. Tie it up above her hocks, and keep it for the vet once it is out.',
    colostrum:
      'A foal absorbs antibodies best in its first 6–8 hours. That is why the first drink cannot wait until morning.',
    navel: 'Have the navel dip ready: 0.5% chlorhexidine, used every 6 hours on the first day.',
    newbornExam:
      'Even a lively foal needs the vet at 12–24 hours. A blood test shows whether it got enough antibodies.',
    chargePhone: 'Before bed: phone charged, ringer on, torch and boots by the door.',
    quietBonding:
      'If all goes well, your job is to watch. Mare and foal need quiet to bond, so visitors can wait.',
    averageDay: 'Day 340 is only an average. About half of all mares are still in foal today.',
    laterIsNormal:
      'Past the average is not late. Healthy foals arrive all through the window, when they are ready.',
    season:
      'Mares that foal in late winter tend to carry 5–10 days longer than those that foal in summer.',
    colts:
      'Colts are carried about two days longer than fillies on average, which is too little to bet on.',
    rest: 'Tired people miss things. Hand over a night’s watch if you can, and sleep.',
    noInduction:
      'The date alone is never a reason to bring on the birth. If the wait worries you, ask your vet to check her.',
    freshBox:
      'Keep the box ready through the wait: muck out well, top up the straw and put back what was borrowed from the kit.',
    pastWindow:
      'She is past the usual window. If your vet has not seen her yet, ask for a check of the foal and the placenta.',
    checkDates:
      'Check the breeding dates against the stud’s records. A later cover would move the whole window.',
    longGestation:
      'Healthy foals have been born after more than 400 days. It is rare, so stay in touch with your vet.',
    noUdder:
      'If she still has no udder, tell your vet, along with what she grazes. Infected fescue can delay both foal and milk.',
    keepWatching:
      'Keep up the evening checks and milk tests. After a long pregnancy, have the vet see the foal early.',
  },
};
