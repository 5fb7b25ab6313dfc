- id: savanna-cicada
  commonName: Savanna Cicada
  scientificName: Oxypleura quadraticollis
  afrikaansName: Sonbesie
  otherNames: [Christmas beetle, Axe-head cicada]
  category: insect
  family: Cicadidae
  sizeClass: m
  otherSizeClass: s
  colours: [black, grey, brown, green]
  habitats: [woodland, mopane, riverine, camp]
  activity: both
  feeding: >-
    Pierces bark to suck watery sap. The nymphs spend most of their lives underground, tapping
    roots.
  behaviour: >-
    Males produce a piercing, unbroken shrill by buckling drum-like plates on the abdomen, and fall
    silent as you come close.
  habitat: >-
    Trunks and branches in mopane and mixed woodland.
  conservation: >-
    Seemingly abundant, though its long life below ground ties it to undisturbed trees.
  fieldNotes: >-
    Patterned in black and dull brown, sometimes frosted grey, with wide-set eyes and clear,
    dark-veined wings. Pointed shoulders like an axe head help to separate it from other cicadas.
    Heard on the hottest days from about October to January, and sometimes seen at lamps after dark.

- id: millipede-assassin-bug
  commonName: Millipede Assassin Bug
  scientificName: Ectrichodia crux
  otherNames: [Millipede assassin]
  category: insect
  family: Reduviidae
  sizeClass: s
  colours: [black, yellow, tan, red, orange]
  habitats: [woodland, grassland, mopane, camp, rocky]
  activity: both
  similarSpecies: [oogpister-beetle]
  feeding: >-
    Stabs millipedes between their rings, paralyses them and sucks out the liquefied contents,
    untroubled by their chemical defences.
  behaviour: >-
    Nymphs feed in gangs on prey many times their size. Adults hide under stones and logs, emerging
    at dusk or in dull weather.
  habitat: >-
    Leaf litter and open ground in bushveld.
  conservation: >-
    Not known to be at risk; its fortunes follow those of millipedes and the rain.
  fieldNotes: >-
    Stout and shiny black, with a dull yellow thorax engraved with a black cross; nymphs are bright
    red. A curved beak in place of jaws shows that it is no beetle. Seen after summer showers. Its
    bite is intensely painful, so do not touch.

- id: malaria-mosquito
  commonName: Malaria Mosquito
  scientificName: Anopheles arabiensis
  afrikaansName: Malariamuskiet
  otherNames: [Anopheles, Mozzie]
  category: insect
  family: Culicidae
  sizeClass: xs
  colours: [brown, grey, tan, black]
  habitats: [water, camp, riverine]
  activity: night
  warning: >-
    Its bite can transmit malaria, which can kill quickly. Ask a doctor about preventive medicine
    before your visit, and use repellent, long clothing and screens from dusk. Get medical help at
    once for fever or flu-like illness during your trip or in the months after it, and say that you
    have been in a malaria area.
  feeding: >-
    Both sexes sip plant sugars, but the female needs blood from people or large mammals to ripen
    her eggs.
  behaviour: >-
    Bites from dusk to dawn, outdoors as well as inside, and is easily overlooked.
  habitat: >-
    Breeds in shallow, sunlit puddles and hoofprints.
  conservation: >-
    A main carrier of malaria in southern Africa, and the target of house-spraying campaigns around
    the park.
  fieldNotes: >-
    Tiny and brownish with dappled wings. It rests with its body tilted tail-up, whereas ordinary
    house mosquitoes sit level; related Anopheles species look identical. Most numerous in the wet
    months, and the malaria risk is highest from September to May.
