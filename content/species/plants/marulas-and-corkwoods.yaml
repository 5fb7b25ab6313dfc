- id: marula
  commonName: Marula
  scientificName: Sclerocarya birrea
  afrikaansName: Maroela
  otherNames: [Elephant Tree]
  scientificSynonyms: [Sclerocarya caffra]
  category: plant
  family: Anacardiaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [green, grey, yellow, tan, brown]
  habitats: [woodland, grassland, mopane, rocky, camp, thicket, riverine]
  similarSpecies: [false-marula, live-long, white-seringa]
  feeding: >-
    Elephants travel far for the fruit and also eat the bark. Baboons, warthogs and antelope share
    the crop, and squirrels open the stones.
  behaviour: >-
    Male and female flowers grow on separate trees in spring. Fruit drops green from January to
    March and yellows on the ground.
  habitat: >-
    Open woodland on well-drained granite and basalt soils.
  conservation: >-
    A protected tree, declining in parts of Kruger as elephants topple adults and impala eat
    seedlings.
  fieldNotes: >-
    The stout grey trunk flakes in round patches, dimpled like a golf ball, and the bare twigs end
    as bluntly as fingers. False marula has fewer, broader leaflets. Widespread, and at its best on
    the plains south of Satara.

- id: false-marula
  commonName: False Marula
  scientificName: Lannea schweinfurthii
  afrikaansName: Valsmaroela
  scientificSynonyms: [Lannea stuhlmannii]
  category: plant
  family: Anacardiaceae
  sizeClass: l
  otherSizeClass: xl
  colours: [green, grey]
  habitats: [woodland, riverine, mopane, camp]
  similarSpecies: [marula, live-long]
  feeding: >-
    Birds and monkeys eat the small fruit, and giraffe, kudu and elephant browse the leaves.
  behaviour: >-
    Spikes of small, yellowish flowers come with the new foliage. Olive-sized fruits turn wine red
    in summer.
  habitat: >-
    Low-lying woodland, river valleys and termite mounds.
  conservation: >-
    Not at risk, and able to regrow from badly broken trunks.
  fieldNotes: >-
    Shaped like a marula, but fresher green, with only a few pairs of broad, shiny leaflets and a
    larger one at the tip. The bark flakes in long pieces instead of discs. It is scattered
    throughout the park, usually singly.

- id: live-long
  commonName: Live-long
  scientificName: Lannea discolor
  afrikaansName: Dikbas
  otherNames: [Tree Grape]
  category: plant
  family: Anacardiaceae
  sizeClass: l
  colours: [green, grey, white]
  habitats: [rocky, woodland]
  similarSpecies: [false-marula, marula]
  feeding: >-
    Bulbuls, starlings, monkeys and baboons take the purplish fruit; elephants chew the bark and
    roots.
  behaviour: >-
    Loses its leaves early and stays bare for months, bearing spikes of yellowish flowers on naked
    twigs in spring.
  habitat: >-
    Rocky slopes and sandy woodland with fairly good rainfall.
  conservation: >-
    Resilient enough that cut poles take root, which explains the name.
  fieldNotes: >-
    The leaflets are strikingly two-toned, dark green above and felted grey-white below, whereas
    those of false marula are green on both sides. The thick grey bark can have a coppery sheen.
    Look on outcrops around Pretoriuskop and Berg-en-Dal.

- id: common-corkwood
  commonName: Common Corkwood
  scientificName: Commiphora pyracanthoides
  afrikaansName: Gewone kanniedood
  otherNames: [Firethorn Corkwood]
  category: plant
  family: Burseraceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, yellow, tan]
  habitats: [woodland, mopane, rocky, thicket]
  similarSpecies: [poison-grub-corkwood, velvet-corkwood]
  feeding: >-
    Elephants dig up the juicy roots, duiker nibble the leaves, and hornbills take the fruit.
  behaviour: >-
    Leafless for much of the year, relying on green underbark. Tiny reddish flowers appear in spring
    before the foliage.
  habitat: >-
    Dry, sandy or stony bushveld, often among mopane.
  conservation: >-
    So hard to kill that its Afrikaans name, kanniedood, means cannot die.
  fieldNotes: >-
    A squat shrub with spine-tipped twigs and bark that peels in small, yellowish, papery flakes.
    The hairless leaves look simple, or have two minute side leaflets; poison-grub corkwood's are
    downy and clearly three-part. Commonest in the dry north.

- id: poison-grub-corkwood
  commonName: Poison-grub Corkwood
  scientificName: Commiphora africana
  afrikaansName: Harige kanniedood
  otherNames: [Hairy Corkwood, African Myrrh]
  category: plant
  family: Burseraceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, yellow]
  habitats: [woodland, mopane, thicket, rocky]
  similarSpecies: [common-corkwood, velvet-corkwood]
  feeding: >-
    Antelope browse the young leaves, which also feed leaf beetles whose grubs supply a traditional
    San arrow poison.
  behaviour: >-
    Sprouts at the first hint of the rains, just after its minute flowers. Small, round fruits
    redden in summer.
  habitat: >-
    Sandy flats and stony rises in arid bush.
  conservation: >-
    One of Africa's most widespread corkwoods, and in no danger.
  fieldNotes: >-
    A spiny shrub with grey-green bark that oozes pale, scented resin. Each softly hairy leaf has
    three scalloped leaflets, the middle one largest, unlike the smooth foliage of common corkwood.
    Thinly scattered in the drier districts, it is best identified in summer.

- id: velvet-corkwood
  commonName: Velvet Corkwood
  scientificName: Commiphora mollis
  afrikaansName: Fluweelkanniedood
  otherNames: [Velvet-leaved Corkwood]
  category: plant
  family: Burseraceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, grey]
  habitats: [rocky, woodland, mopane]
  similarSpecies: [common-corkwood, paperbark-corkwood, live-long]
  feeding: >-
    Kudu and giraffe browse the soft leaves, and elephants relish the moist wood and roots.
  behaviour: >-
    Small flowers open from September to January. Round, furry fruits later split to reveal a black
    stone gripped by red, fleshy arms.
  habitat: >-
    Hot, stony hillsides and well-drained woodland.
  conservation: >-
    Its soft trunk is easily wrecked by elephants, so the biggest survive among rocks.
  fieldNotes: >-
    Unlike most corkwoods it has neither spines nor papery bark: the trunk is grey, sometimes
    fluted, and flakes in small discs. The velvety leaves have several pairs of leaflets. Look on
    ridges from the Olifants River north to Pafuri.

- id: paperbark-corkwood
  commonName: Paperbark Corkwood
  scientificName: Commiphora marlothii
  afrikaansName: Papierbaskanniedood
  otherNames: [Paper Tree]
  category: plant
  family: Burseraceae
  sizeClass: m
  colours: [green, yellow, tan]
  habitats: [rocky]
  similarSpecies: [velvet-corkwood, common-star-chestnut, large-leaved-rock-fig]
  feeding: >-
    Birds and baboons eat the fruit, attracted by a bright, fleshy covering on the stone.
  behaviour: >-
    Small yellowish flowers appear with the leaves in early summer. The green trunk continues to
    photosynthesise after leaf fall.
  habitat: >-
    Arid, boulder-covered hills of sandstone or granite.
  conservation: >-
    Localised in the park, where steep ground shelters it from fire.
  fieldNotes: >-
    Large sheets of yellow, parchment-like bark peel from a bright green trunk, unlike the firm grey
    bark of velvet corkwood. The big, softly hairy leaves crowd at the branch tips. Scan rocky
    slopes in the far north, especially in winter.
