<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Weight Journal</string>

    <string name="widget_latest_weight_name">Latest weight</string>
    <string name="widget_latest_weight_description">Your latest weigh-in and weekly change.</string>
    <string name="widget_weekly_progress_name">Weekly progress</string>
    <string name="widget_weekly_progress_description">Your weekly change and recent trend.</string>
    <string name="widget_day_counter_name">Day counter</string>
    <string name="widget_day_counter_description">The day count from Home, if your journal has one.</string>
    <string name="widget_day_number">Day %1$d</string>
    <string name="widget_empty_weight">Log your first weigh‑in</string>
    <string name="widget_empty_progress">Log your first weigh‑in, and your trend will grow here.</string>
    <string name="widget_empty_trend">Weigh in on another day to see your trend.</string>
    <string name="widget_empty_counter">Nothing to count yet</string>

    <string name="health_rationale_title">Your health data stays on this phone</string>
    <string name="health_rationale_usage">With your permission, Weight Journal reads your weight, body fat and lean mass to add them to your journal, and your heart rate and resting heart rate to show them on your charts. It reads past data so that your journal can start with your history.</string>
    <string name="health_rationale_privacy">It never writes to Health Connect. There is no account, no tracking and no network connection, so nobody else can see your data, including the people who make this app. It leaves the app only when you share, export or back it up yourself.</string>
    <string name="health_rationale_control">You can turn access off in Health Connect at any time. To remove what was read, choose Erase all data in Weight Journal’s settings.</string>
    <string name="health_rationale_close">Done</string>
</resources>
