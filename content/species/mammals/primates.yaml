- id: chacma-baboon
  commonName: Chacma Baboon
  scientificName: Papio ursinus
  afrikaansName: Kaapse bobbejaan
  otherNames: [Cape baboon, Savanna baboon]
  scientificSynonyms: [Papio hamadryas ursinus, Papio cynocephalus ursinus, Papio ursinus griseipes]
  category: mammal
  family: Cercopithecidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [grey, brown, black]
  habitats: [woodland, riverine, rocky, grassland, mopane, camp, thicket, water]
  activity: day
  similarSpecies: [vervet-monkey]
  feeding: >-
    Digs for bulbs, strips grass seed, picks fruit and turns stones for scorpions. Males sometimes
    kill impala lambs.
  behaviour: >-
    Troops of several dozen are built around related females, whose friendships are kept up by
    grooming. Males give a booming two-part bark.
  habitat: >-
    Anywhere with water and tall trees or cliffs to sleep in.
  conservation: >-
    Not threatened, but baboons that learn to take human food become aggressive and end up being
    shot.
  fieldNotes: >-
    Much larger than a vervet, with a long, dog-like muzzle and a tail that looks broken near the
    base. Troops loaf on river roads and bridges in the early morning, notably along the Sabie.
    Close your windows before stopping.

- id: vervet-monkey
  commonName: Vervet Monkey
  scientificName: Chlorocebus pygerythrus
  afrikaansName: Blouaap
  otherNames: [Vervet]
  scientificSynonyms:
    - Cercopithecus aethiops
    - Cercopithecus pygerythrus
    - Chlorocebus aethiops pygerythrus
    - Chlorocebus pygerythrus pygerythrus
  category: mammal
  family: Cercopithecidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [grey, black, white, tan]
  habitats: [riverine, camp, woodland, thicket, mopane, grassland, rocky]
  activity: day
  similarSpecies: [chacma-baboon, brown-greater-galago]
  feeding: >-
    Figs, berries, flowers, seed pods and gum, supplemented with insects and birds' eggs.
  behaviour: >-
    Troops use different alarm calls for leopards, eagles and snakes, and respond to each in the
    appropriate way. Daughters inherit their mothers' rank.
  habitat: >-
    Riverine trees and nearby woodland, including most camps.
  conservation: >-
    Abundant, though often injured or killed where it raids gardens and crops. Feeding it creates
    the same conflict inside the park.
  fieldNotes: >-
    A small silver-grey monkey with a black face fringed in white and a long tail; adult males have
    a bright blue scrotum. Active all day at picnic sites and riverside camps, so lock food away.
    Frantic chattering from the treetops may betray a leopard.

- id: brown-greater-galago
  commonName: Brown Greater Galago
  scientificName: Otolemur crassicaudatus
  afrikaansName: Bosnagaap
  otherNames: [Thick-tailed bushbaby, Greater bushbaby, Thick-tailed galago, Bush baby]
  scientificSynonyms: [Galago crassicaudatus]
  category: mammal
  family: Galagidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [grey, brown, tan]
  habitats: [riverine, camp, thicket, woodland]
  activity: night
  similarSpecies: [southern-lesser-galago]
  feeding: >-
    Visits the same gum seeps night after night, and eats figs, other soft fruit and large insects
    in summer.
  behaviour: >-
    Walks and runs along branches more than it leaps. Its loud cry, like a distressed infant's, gave
    bushbabies their name.
  habitat: >-
    Riverine forest and dense woodland with a connected canopy.
  conservation: >-
    Secure overall, but Near Threatened in South Africa. Clearing along rivers isolates groups, and
    dogs and power lines kill them near towns.
  fieldNotes: >-
    Cat-sized and woolly, with a long, thick tail, big bare ears and eyes that glow red in
    torchlight. The lesser galago is a fraction of its size. Listen after dark in the tall trees of
    Skukuza, Lower Sabie, Berg-en-Dal and Punda Maria camps.

- id: southern-lesser-galago
  commonName: Southern Lesser Galago
  scientificName: Galago moholi
  afrikaansName: Nagapie
  otherNames: [Lesser bushbaby, Mohol bushbaby, South African galago, Night ape, Bush baby]
  scientificSynonyms: [Galago senegalensis moholi]
  category: mammal
  family: Galagidae
  iucn: LC
  sizeClass: xs
  colours: [grey, brown, tan]
  habitats: [woodland, thicket, mopane, camp, riverine]
  activity: night
  similarSpecies: [brown-greater-galago, smiths-bush-squirrel]
  feeding: >-
    Snatches moths and beetles with its hands, and survives winter by scraping gum from thorn trees.
  behaviour: >-
    Leaps several metres from stem to stem, wetting its hands and feet with urine for scent and
    grip. Families sleep huddled together but forage alone.
  habitat: >-
    Thornveld and mopane woodland with tree holes for shelter.
  conservation: >-
    Common and able to bear twins twice a year, although some are taken illegally as pets.
  fieldNotes: >-
    Small enough to sit in a cupped hand, grey with enormous eyes and a thin, fluffy-tipped tail;
    the greater galago is much bulkier and slower. On night drives anywhere in the park, watch for a
    pair of orange eyes ricocheting through the branches.
