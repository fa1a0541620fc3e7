<resources>
    <string name="app_name">WeightJournal</string>
</resources>
