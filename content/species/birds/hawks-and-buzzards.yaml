- id: shikra
  commonName: Shikra
  scientificName: Accipiter badius
  afrikaansName: Gebande Sperwer
  otherNames: [Little Banded Goshawk]
  scientificSynonyms: [Tachyspiza badia]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: m
  colours: [grey, white, brown]
  habitats: [woodland, mopane, riverine, camp]
  activity: day
  similarSpecies: [little-sparrowhawk, gabar-goshawk, african-goshawk, lizard-buzzard]
  feeding: >-
    Plucks lizards from trunks and the ground after a short dash, adding small birds and large
    insects.
  behaviour: >-
    Waits inside a tree's canopy, then moves on with a few quick flaps and a glide. Breeding pairs
    call sharply and often.
  habitat: >-
    Most kinds of woodland, including the shade trees of camps.
  conservation: >-
    Tolerates gardens and plantations, and has a huge range that extends into southern Asia.
  fieldNotes: >-
    A small dove-grey hawk with fine russet bars below, red or orange eyes and yellow legs. The
    plain grey rump excludes Gabar Goshawk and Little Sparrowhawk. Widespread but easily missed, and
    most obvious when courting in spring.

- id: little-sparrowhawk
  commonName: Little Sparrowhawk
  scientificName: Accipiter minullus
  afrikaansName: Kleinsperwer
  scientificSynonyms: [Tachyspiza minulla]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [grey, white, brown, orange]
  habitats: [riverine, thicket, camp]
  activity: day
  similarSpecies: [shikra, gabar-goshawk, african-goshawk]
  feeding: >-
    Catches small birds in twisting chases through branches, and now and then takes a bat at dusk.
  behaviour: >-
    Keeps to cover and lies in wait near drinking places. The male is no heavier than a small dove.
  habitat: >-
    Riverside forest, thickets and densely wooded valleys.
  conservation: >-
    Has spread into once treeless districts by nesting in stands of gums and poplars.
  fieldNotes: >-
    Tiny, slate-backed and barred below, with yellow eyes, a narrow white rump band and two white
    spots on the upper tail. Shikra has neither the band nor the spots. Resident; watch camp
    birdbaths when the bulbuls suddenly start scolding.

- id: african-goshawk
  commonName: African Goshawk
  scientificName: Accipiter tachiro
  afrikaansName: Afrikaanse Sperwer
  scientificSynonyms: [Aerospiza tachiro]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [grey, brown, white]
  habitats: [riverine, thicket, camp]
  activity: day
  similarSpecies: [little-sparrowhawk, shikra, african-cuckoo-hawk]
  feeding: >-
    Ambushes doves and other birds from deep shade, and also seizes squirrels, bats and lizards.
  behaviour: >-
    Secretive except in the early morning, when it circles high up repeating a sharp click, like two
    pebbles struck together.
  habitat: >-
    Tall evergreen growth along perennial rivers and in leafy camps.
  conservation: >-
    Copes well in wooded suburbs, but in dry country depends on unbroken riverine forest.
  fieldNotes: >-
    Males are slate above with rufous barring, and the much bigger females are brown. Grey skin
    above the bill separates it from Little Sparrowhawk and Shikra, in which this is yellow. Scarce;
    listen over Skukuza and the Sabie River at sunrise.

- id: gabar-goshawk
  commonName: Gabar Goshawk
  scientificName: Micronisus gabar
  afrikaansName: Witkruissperwer
  scientificSynonyms: [Melierax gabar]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: m
  colours: [grey, white, black, red, brown]
  habitats: [woodland, thicket, riverine]
  activity: day
  similarSpecies: [shikra, lizard-buzzard, dark-chanting-goshawk, little-sparrowhawk]
  feeding: >-
    Pursues small birds at speed and rips open weaver nests to reach the chicks.
  behaviour: >-
    Carries colonies of social spiders to its own nest, which soon becomes wrapped in web, possibly
    as camouflage.
  habitat: >-
    Thornveld and open woodland, especially near water where seed-eaters gather.
  conservation: >-
    Widespread in Africa's drier savannas and under no serious pressure where thorn trees remain.
  fieldNotes: >-
    Grey-chested with a barred belly, red legs, dark eyes and a broad white rump; a few birds are
    almost wholly black. Lizard Buzzard has a throat stripe. Wait at a waterhole in the dry season,
    when it attacks drinking flocks.

- id: dark-chanting-goshawk
  commonName: Dark Chanting Goshawk
  scientificName: Melierax metabates
  afrikaansName: Donkersingvalk
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [grey, red, orange, white, brown]
  habitats: [woodland, mopane, grassland]
  activity: day
  similarSpecies: [gabar-goshawk, african-harrier-hawk, lizard-buzzard]
  feeding: >-
    Swoops on lizards, small snakes, rodents and birds, and will run after prey on its long legs.
  behaviour: >-
    Sometimes follows honey badgers or ground hornbills to grab what they flush. The name comes from
    its piping song in the breeding season.
  habitat: >-
    Broad-leaved and mixed woodland with tall trees and open ground.
  conservation: >-
    Woodcutting thins out its habitat beyond reserve fences, making the protected Lowveld important
    locally.
  fieldNotes: >-
    An upright grey hawk with a finely barred belly and long orange-red legs. It is much taller than
    Gabar Goshawk and lacks the clean white rump. Perches openly on roadside treetops all year,
    particularly in the western half.

- id: lizard-buzzard
  commonName: Lizard Buzzard
  scientificName: Kaupifalco monogrammicus
  afrikaansName: Akkedisvalk
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: m
  colours: [grey, white, black]
  habitats: [woodland, riverine]
  activity: day
  similarSpecies: [gabar-goshawk, shikra]
  feeding: >-
    Drops into long grass for grasshoppers, lizards, small snakes and the occasional mouse.
  behaviour: >-
    Hunts by sitting still, then leaves low and swoops steeply up to the next perch. Pairs give a
    clear, melodious whistle.
  habitat: >-
    Moist broad-leaved woodland and the edges of riverine bush.
  conservation: >-
    Lives readily among smallholdings as long as some mature trees are left standing.
  fieldNotes: >-
    A stocky grey hawk with a vertical black stripe down its white throat, a mark that Gabar Goshawk
    never shows. The black tail has one or two white bands. Try Pretoriuskop and Punda Maria, where
    it occurs throughout the year.

- id: african-cuckoo-hawk
  commonName: African Cuckoo-Hawk
  scientificName: Aviceda cuculoides
  afrikaansName: Koekoekvalk
  otherNames: [Cuckoo Hawk, African Baza]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: m
  colours: [grey, white, brown, orange]
  habitats: [riverine, woodland]
  activity: day
  similarSpecies: [african-goshawk, african-cuckoo]
  feeding: >-
    Searches foliage and grass for chameleons, grasshoppers, mantises and large caterpillars.
  behaviour: >-
    Quiet and retiring, it slips from tree to tree on slow, pointed wings, but tumbles dramatically
    in courtship.
  habitat: >-
    Dense woodland and the margins of riverine forest.
  conservation: >-
    So unobtrusive that its numbers are poorly known; the loss of riverside trees is the likeliest
    threat.
  fieldNotes: >-
    Grey above, with a small pointed crest, bulging eyes and broad rusty bars across a white belly.
    African Goshawk is crestless and more finely barred. An uncommon resident, worth seeking in tall
    woodland around Pretoriuskop and in the far north.

- id: african-harrier-hawk
  commonName: African Harrier-Hawk
  scientificName: Polyboroides typus
  afrikaansName: Kaalwangvalk
  otherNames: [Gymnogene]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [grey, black, yellow, white, brown]
  habitats: [riverine, woodland, rocky, mopane]
  activity: day
  similarSpecies: [dark-chanting-goshawk]
  feeding: >-
    Pulls nestlings, bats and lizards out of holes, using legs that bend backwards as well as
    forwards.
  behaviour: >-
    Clambers over trunks with flapping wings and hangs upside down from weaver nests. Its bare face
    blushes red with excitement.
  habitat: >-
    Woodland, river banks and cliffs with plenty of cavities to explore.
  conservation: >-
    An adaptable raider that has moved into towns and plantations in many regions.
  fieldNotes: >-
    Large, grey and small-headed, with a yellow face and legs and one white band across the black
    tail. Dark Chanting Goshawk has red legs. Found along all the main rivers, frequently with a mob
    of furious small birds behind it.

- id: common-buzzard
  commonName: Common Buzzard
  scientificName: Buteo buteo
  afrikaansName: Bruinjakkalsvoël
  otherNames: [Steppe Buzzard]
  scientificSynonyms: [Buteo vulpinus, Buteo buteo vulpinus]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [brown, white, tan]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [european-honey-buzzard, jackal-buzzard, booted-eagle]
  feeding: >-
    Glides down from a perch on to grasshoppers, termites, lizards and mice.
  behaviour: >-
    Migrates in flocks from Russia and neighbouring lands, but spends the southern summer alone and
    mostly silent.
  habitat: >-
    Open woodland and grassy clearings with dead trees to sit on.
  conservation: >-
    Abundant, though exposed to shooting where its migration funnels through the Caucasus and Middle
    East.
  fieldNotes: >-
    Variable in shade, from grey-brown to foxy red, but most have a pale band across the breast.
    Bare yellow legs separate it from the small brown eagles. Scattered along roadsides from October
    to March, more frequently in the south.

- id: jackal-buzzard
  commonName: Jackal Buzzard
  scientificName: Buteo rufofuscus
  afrikaansName: Rooiborsjakkalsvoël
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [black, brown, orange, white]
  habitats: [rocky, grassland]
  activity: day
  similarSpecies: [common-buzzard, bateleur]
  feeding: >-
    Takes rats, mole-rats, reptiles and gamebirds, and feeds on road casualties when it can.
  behaviour: >-
    Hangs motionless in the updraught along a ridge. Its yelping call sounds remarkably like a
    black-backed jackal.
  habitat: >-
    Mountains and hilly grassland, seldom descending to hot, flat bushveld.
  conservation: >-
    Found only in southern Africa, and among the raptors most often killed at wind farms there.
  fieldNotes: >-
    Slate-black with a chestnut breast and tail, and a broad white band along the underwing. A
    Bateleur has a black chest and almost no tail. Only a rare wanderer from the escarpment, most
    plausible over the south-western hills.

- id: european-honey-buzzard
  commonName: European Honey Buzzard
  scientificName: Pernis apivorus
  afrikaansName: Wespedief
  otherNames: [Honey Buzzard]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [brown, white, grey]
  habitats: [woodland, riverine]
  activity: day
  similarSpecies: [common-buzzard, african-cuckoo-hawk]
  feeding: >-
    Tears down paper wasp nests for the grubs, protected from stings by scale-like feathers on its
    face.
  behaviour: >-
    Sits quietly within the canopy watching where wasps fly, and so is often overlooked even when it
    stays for weeks.
  habitat: >-
    Tall, leafy woodland and riverine trees.
  conservation: >-
    Illegally shot while crossing the Mediterranean, though reports from South Africa have increased
    markedly.
  fieldNotes: >-
    Resembles a Common Buzzard but has a small, pigeon-like head and, in adults, yellow eyes. The
    longer tail carries one dark band at the tip and two near the base. A scarce visitor to wooded
    rivers from October to April.
