- id: elegant-grasshopper
  commonName: Elegant Grasshopper
  scientificName: Zonocerus elegans
  afrikaansName: Stinksprinkaan
  otherNames: [Rainbow grasshopper]
  category: insect
  family: Pyrgomorphidae
  sizeClass: m
  colours: [green, yellow, orange, black, red, blue]
  habitats: [grassland, woodland, camp, thicket, mopane]
  activity: day
  similarSpecies: [milkweed-locust]
  warning: >-
    Stores plant poisons and is harmful if swallowed, particularly to children. Do not handle it,
    and get medical help at once if one is eaten.
  feeding: >-
    Eats a great variety of broad-leaved herbs, including milkweeds, and retains their toxins for
    its own defence.
  behaviour: >-
    Sluggish, hopping only reluctantly and giving off a rank smell when bothered. Most adults have
    stunted wings and cannot fly.
  habitat: >-
    Weedy verges and disturbed patches in savanna.
  conservation: >-
    In no need of protection, and a pest of vegetables and cotton outside the park.
  fieldNotes: >-
    Gaudy, with a yellow-green thorax, a banded abdomen, orange eyes and black and orange ringed
    antennae. It is smaller than a milkweed locust and has no knobs. Striped nymphs cluster on
    plants in spring, with adults from midsummer.

- id: milkweed-locust
  commonName: Milkweed Locust
  scientificName: Phymateus baccatus
  otherNames: [Bushlocust, Milkweed grasshopper]
  category: insect
  family: Pyrgomorphidae
  sizeClass: l
  otherSizeClass: m
  colours: [yellow, green, red, black, tan]
  habitats: [grassland, woodland, rocky, thicket, camp]
  activity: day
  similarSpecies: [elegant-grasshopper]
  warning: >-
    Poisonous: it contains heart toxins, and people have died after eating milkweed locusts. Do not
    touch it or its secretions, and keep children away. Get emergency medical help at once if any
    part is swallowed.
  feeding: >-
    Feeds on milkweeds and other toxic plants that most grazers leave alone.
  behaviour: >-
    Crawls about in plain view. When threatened it raises and rustles its wings, and may exude an
    evil-smelling fluid. The young hoppers move in tight bands.
  habitat: >-
    Dry, open bushveld and stony slopes.
  conservation: >-
    Has few enemies and no known threats; milkweed locusts sometimes damage gardens and crops
    outside the park.
  fieldNotes: >-
    A heavy, yellowish or greenish grasshopper with net-patterned wings and a thorax studded with
    red, berry-like warts. The elegant grasshopper is smaller and smooth. Look on roadside shrubs
    and herbs during the warmer months.

- id: armoured-ground-cricket
  commonName: Armoured Ground Cricket
  scientificName: Acanthoplus discoidalis
  afrikaansName: Koringkriek
  otherNames: [Corn cricket, Armoured bush cricket, Armoured katydid]
  category: insect
  family: Tettigoniidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, grey, black, green, tan]
  habitats: [grassland, woodland, mopane, thicket, camp]
  activity: both
  similarSpecies: [milkweed-locust]
  feeding: >-
    Eats grass seed, leaves, insects and carrion, including its own kind, and will even attack
    nestling birds.
  behaviour: >-
    Defends itself by squirting acrid blood from its leg joints. Males make a harsh, continuous buzz
    with tiny wings hidden under their armour.
  habitat: >-
    Dry grassland and scrub.
  conservation: >-
    Chiefly a species of the arid west, where it erupts in some years and damages sorghum and
    millet.
  fieldNotes: >-
    Fat, flightless and long-legged, with a spiny shield behind the head and thread-like antennae
    much longer than a grasshopper's. Close relatives in the Lowveld look almost identical. Armoured
    crickets gather on roads in autumn, when numbers peak, to eat those already squashed.

- id: common-green-mantis
  commonName: Common Green Mantis
  scientificName: Sphodromantis gastrica
  otherNames: [Praying mantis, Giant mantis, African mantis]
  category: insect
  family: Mantidae
  sizeClass: l
  otherSizeClass: m
  colours: [green, brown]
  habitats: [woodland, camp, riverine, thicket]
  activity: both
  similarSpecies: [eyed-flower-mantis, twig-mantis]
  feeding: >-
    Seizes caterpillars, flies, moths and grasshoppers in its spiked forelegs and eats them alive.
  behaviour: >-
    Swivels its head to follow movement and sways like a leaf as it walks. The female, who sometimes
    eats her mate, lays eggs in a froth that sets hard.
  habitat: >-
    Foliage of trees and shrubs.
  conservation: >-
    Common in southern African bush and gardens wherever insecticides are not used.
  fieldNotes: >-
    Large, robust and leaf-green, occasionally brown, with one small white spot on each forewing.
    The flower mantis is smaller and boldly patterned. Hard to find by day, but the slimmer males
    fly to camp lights on late summer nights.

- id: eyed-flower-mantis
  commonName: Eyed Flower Mantis
  scientificName: Pseudocreobotra wahlbergi
  otherNames: [Spiny flower mantis, Praying mantis]
  scientificSynonyms: [Pseudocreobotra wahlbergii]
  category: insect
  family: Hymenopodidae
  sizeClass: m
  colours: [green, white, pink, yellow, purple]
  habitats: [woodland, grassland, camp, riverine]
  activity: both
  similarSpecies: [common-green-mantis]
  feeding: >-
    Sits on a bloom and grabs the bees, flies and butterflies that come to feed.
  behaviour: >-
    Startles attackers by flinging up its wings to show two staring eyes. Nymphs curl the spiny
    abdomen over the back and can gradually take on a flower's pink tint.
  habitat: >-
    Flowering herbs and shrubs in warm bushveld.
  conservation: >-
    Widely bred as a pet; nothing suggests that wild numbers are falling.
  fieldNotes: >-
    Mottled green and cream, with lobed legs and a black and yellow spiral like a figure nine on
    each wing, unlike any plain green mantis. Examine flower heads in camp gardens closely in summer
    and autumn.

- id: twig-mantis
  commonName: Twig Mantis
  scientificName: Popa spurca
  otherNames: [African twig mantis, Stick mantis, Praying mantis]
  scientificSynonyms: [Popa undata]
  category: insect
  family: Mantidae
  sizeClass: l
  otherSizeClass: m
  colours: [brown, grey, tan, black]
  habitats: [woodland, thicket, mopane, camp]
  activity: both
  similarSpecies: [common-green-mantis]
  feeding: >-
    Waits on a bare branch for flies, moths and other insects to land within reach.
  behaviour: >-
    Stretches its forelegs straight ahead to resemble a snapped-off shoot, and may drop and lie
    rigid if touched. Only the longer-winged males can fly.
  habitat: >-
    Dry twigs of thorn trees and shrubs.
  conservation: >-
    Found over much of Africa, and certainly commoner than the few sightings suggest.
  fieldNotes: >-
    Gnarled and bark-brown, about the length of a finger. A triangular head and folded grasping legs
    show that it is not a stick insect. Your best chance is one that has strayed onto a lit wall on
    a summer night.
